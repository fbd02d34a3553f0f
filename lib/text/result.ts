export const RESULT_TEXT = {
  title: '診断結果',
  saved: '保存しました',
  formatAnnouncement: (animalType: string, typeName: string) =>
    `あなたは${animalType}、${typeName}`,
  fit: 'タイプ適合度',
  fitNote: ['タイプとの近さを表す数字で、', '合格率ではありません。'],
  subtype: 'サブタイプ',
  listTiePhrases: (animals: readonly string[]) => [
    ...animals.map((animal, index) => `${animal}タイプ${index < animals.length - 1 ? '、' : 'も'}`),
    '同じ点数でした。',
  ],
  slotLabels: { top: 'イチオシ', runnerUp: 'こちらもおすすめ', surprise: '意外と合うかも' },
  listSurprisePhrases: (trait: string) => [
    'あなたにかくれた、',
    `${trait}一面から`,
    '選びました。',
  ],
  unlistedQualification: 'この資格は、いまは図鑑に載っていません。',
  reasonsTitle: 'このタイプになった理由',
  quoteAnswer: (optionLabel: string) => `「${optionLabel}」`,
  strengthsTitle: 'あなたの強み',
  studyTipTitle: '勉強のコツ',
  balanceTitle: '12タイプのバランス',
  formatChartLabel: (topAnimals: readonly string[]) =>
    `12タイプの点数のレーダーチャート。上位は${topAnimals.join('、')}です。`,
  showRanking: '順位で見る',
  hideRanking: '順位を閉じる',
  formatRank: (rank: number, animal: string) => `${rank}位 ${animal}`,
  formatPoints: (points: number) => `${points}点`,
  alternativesTitle: 'ほかにも合いそうな資格',
  alternativesHint: 'どれも、未経験からはじめられます。',
  retake: 'もう一度',
  home: 'ホーム',
  notFound: {
    title: 'この結果は\n見つかりませんでした',
    message: '履歴から削除されたようです。',
  },
} as const;
