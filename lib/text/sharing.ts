export const SHARING_TEXT = {
  share: 'シェア',
  shareResult: '結果をシェア',
  shareFile: 'ファイルで送る',
  copied: '結果をコピーしました',
  fileName: 'しかくどうぶつ診断結果.txt',
  formatType: (animal: string, typeName: string) => `私は${animal}タイプの「${typeName}」`,
  formatFit: (fitPercent: number) => `（適合度${fitPercent}%）`,
} as const;
