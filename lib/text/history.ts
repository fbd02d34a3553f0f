export const HISTORY_TEXT = {
  modeBadges: { quick: 'かんたん', thorough: 'じっくり' },
  delete: '削除',
  formatDeleteLabel: (dateTime: string, typeName: string) => `${dateTime}の「${typeName}」を削除`,
  deleteTitle: 'この結果を削除しますか？',
  formatDeleteMessage: (dateTime: string, typeName: string) =>
    `${dateTime}\n「${typeName}」\n削除すると、元には戻せません。`,
  confirmDelete: '削除する',
  clearAll: 'すべて削除',
  clearAllConfirmation: {
    title: '履歴をすべて削除しますか？',
    message: 'すべての結果に加えて、\n途中の診断も削除されます。\n元には戻せません。',
    confirmLabel: 'すべて削除する',
  },
  empty: {
    title: 'まだ結果がありません',
    message: '診断すると、結果がここに残ります。\nまずは1分、ためしてみませんか？',
  },
  startDiagnosis: '診断をはじめる',
} as const;
