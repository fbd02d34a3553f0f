export const RECOVERY_TEXT = {
  retry: 'もう一度ためす',
  openHistory: '履歴を整理する',
  showReadableResults: '読める結果だけ表示する',
  reset: 'アプリのデータを初期化',
  discardSessions: '途中の診断だけ削除',
  discardSessionsConfirmation: {
    title: '途中の診断を削除しますか？',
    message: '読めなくなった途中の診断だけを\n削除します。履歴は残ります。',
    confirmLabel: '削除する',
  },
  resetFailed: '初期化できませんでした',
  resetConfirmation: {
    title: 'データを初期化しますか？',
    message: 'このアプリの履歴と途中の診断が、\nすべて削除されます。\n元には戻せません。',
    confirmLabel: '初期化する',
  },
  storageErrors: {
    read: {
      title: '保存したデータを\n読み込めませんでした',
      message: 'データは消していません。\n少し待ってから、おためしください。',
    },
    write: {
      title: '保存できませんでした',
      message: '空き容量が足りないかもしれません。\n古い履歴を消すと、空きができます。',
    },
    delete: {
      title: '削除できませんでした',
      message: '少し待ってから、おためしください。',
    },
    damaged: {
      title: '保存したデータに\n読めない部分があります',
      message: 'データは消していません。\n直らないときは、初期化できます。',
    },
    unknownVersion: {
      title: '保存したデータを\n開けませんでした',
      message: '新しいバージョンのデータのようです。\nアプリの更新をおためしください。',
    },
    migration: {
      title: 'データの引き継ぎが\n終わりませんでした',
      message: 'データは消していません。\n空き容量を確かめて、おためしください。',
    },
  },
  contentError: {
    title: 'データを\n読み込めませんでした',
    message: 'アプリを再インストールしてください。',
  },
  renderError: {
    title: '画面をうまく\n表示できませんでした',
    message: '回答と履歴は、そのまま残っています。',
  },
} as const;
