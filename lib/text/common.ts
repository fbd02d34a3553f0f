export const COMMON_TEXT = {
  appName: 'しかくどうぶつ',
  about: 'このアプリについて',
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  loading: '読み込んでいます…',
  tabs: { Home: '診断', History: '履歴', Catalogue: '資格図鑑' },
  modeNames: { quick: 'かんたん診断', thorough: 'じっくり診断' },
  formatAnimalType: (animal: string) => `${animal}タイプ`,
  formatProgress: (position: number, total: number) => `${position} / ${total}`,
  formatSpokenProgress: (position: number, total: number) => `全${total}問中${position}問目`,
} as const;
