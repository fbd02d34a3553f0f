/** Ends every shared text. docs/release.md says what to check before publishing. */
export const STORE_LINK = 'https://play.google.com/store/apps/details?id=app.shikakudoubutsu';
