export const HOME_TEXT = {
  headline: 'あなたに合う資格、\n見つけよう。',
  tagline: '12のどうぶつタイプで診断します',
  durations: { quick: '約1分', thorough: '約3分' },
  modeSummaries: {
    quick: ['タイプと', 'おすすめ資格がわかる'],
    thorough: ['適合度と', 'サブタイプまでわかる'],
  },
  formatLength: (duration: string, questionCount: number) => `${duration}・${questionCount}問`,
  resume: '続きから再開',
  promise: '広告なし・登録なし・回答は端末の中だけ',
} as const;
