export const ABOUT_TEXT = {
  tagline: '四角いどうぶつと、資格さがし。',
  formatVersion: (version: string) => `バージョン ${version}`,
  promiseTitle: '3つのお約束',
  promises: {
    onDevice: {
      title: 'すべて、この端末の中だけ',
      body: '回答も結果も、どこにも送りません。外に出るのは、あなたが自分でシェアした文章だけです。',
    },
    noAdvertising: {
      title: '広告はありません',
      body: '講座の宣伝や、紹介料のためのおすすめもしません。',
    },
    noAccount: {
      title: '登録はいりません',
      body: '名前もメールアドレスも聞きません。そのため、アプリの削除や機種変更をすると、履歴は引き継がれません。',
    },
  },
  methodTitle: '診断のしくみ',
  methodParagraphs: [
    '選んだ答えごとに、関係の深いタイプへ点が入ります。いちばん点の高いどうぶつが、あなたのタイプです。同点のときは、下の一覧で先に並ぶタイプになります。',
    '「イチオシ」と「こちらもおすすめ」はあなたのタイプから、「意外と合うかも」は2番目のタイプから選びます。適合度は、そのタイプの満点に対する割合です。',
    'この診断は、資格さがしのヒントです。科学的な性格検査ではなく、合格や向き不向きを決めるものでもありません。',
  ],
  animalsTitle: '12のどうぶつ',
  informationTitle: '資格の情報について',
  informationParagraphs: [
    'このアプリは、どの資格の主催団体とも関係がありません。資格の名称は、各団体の商標である場合があります。',
    '費用は公開されている情報をもとにした目安です。難易度・学習期間・タイプとの相性には、人工知能による見積もりを含みます。申し込む前に、主催団体の案内をご確認ください。',
  ],
  licenses: 'ライセンス',
  formatLicenseName: (licenseId: string) => `${licenseId} ライセンス`,
  licensesSummary: 'フォントとライブラリ',
  licensesIntroduction: 'このアプリを支えるフォントとライブラリです。作者のみなさんに感謝します。',
} as const;
