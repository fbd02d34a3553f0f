export const QUIZ_TEXT = {
  progress: '診断の進み具合',
  next: '次へ',
  formatQuestionNumber: (position: number) => `質問${position}`,
  formatSelectedOption: (label: string) => `${label}（選択中）`,
  binaryHint: '近いほうを選んでください',
  formatTagHint: (limit: number) => `1〜${limit}個選べます`,
  formatSelectedCount: (count: number) =>
    count === 0 ? 'ピンときたものをどうぞ' : `${count}個選択中`,
  formatTagLimitHint: (limit: number) => `選べるのは${limit}個までです`,
  quit: {
    title: '診断を中断しますか？',
    message: 'ここまでの回答は残ります。\nいつでも続きから再開できます。',
    confirmLabel: '中断する',
    cancelLabel: '診断を続ける',
  },
  restart: {
    title: '途中の診断があります',
    message: '新しくはじめると、\n途中の診断には戻れなくなります。',
    confirmLabel: '新しくはじめる',
  },
} as const;
