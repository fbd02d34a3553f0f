const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** Whitespace, zero-width characters, dashes, long-vowel marks and the punctuation of names. */
const SEPARATORS = /[\s\u200b-\u200d\u2010-\u2015\u2212\-ー〜~・·()「」]/g;

const DIGITS_BY_NUMERAL: Record<string, string> = {
  一: '1',
  二: '2',
  三: '3',
  参: '3',
  四: '4',
  五: '5',
  六: '6',
};

/** Each pattern captures a syllable and consumes the vowels that lengthen it. */
const LONG_VOWEL_PATTERNS = [
  /([あかがさざただなはばぱまやらわぁゃ])あ+/g,
  /([いきぎしじちぢにひびぴみりぃ])い+/g,
  /([うくぐすずつづぬふぶぷむゆるぅゅ])う+/g,
  /([えけげせぜてでねへべぺめれぇ])[えい]+/g,
  /([おこごそぞとどのほぼぽもよろぉょ])[おう]+/g,
];

/** Spellings that share a pronunciation or a romanisation, such as "ti" for ち and てぃ. */
const EQUIVALENT_KANA: Record<string, string> = {
  てぃ: 'ち',
  でぃ: 'じ',
  ぢ: 'じ',
  づ: 'ず',
  ぁ: 'あ',
  ぃ: 'い',
  ぅ: 'う',
  ぇ: 'え',
  ぉ: 'お',
};

/** Folds width, case, katakana and kanji numerals, and removes separators. */
export function normalizeText(text: string): string {
  const hiragana = foldKatakana(foldWidthAndCase(text).replace(SEPARATORS, ''));
  return applyReplacements(hiragana, DIGITS_BY_NUMERAL);
}

/** Shortens the long vowels of `normalizedText` and unifies equivalent kana. */
export function toPhoneticKey(normalizedText: string): string {
  const shortened = LONG_VOWEL_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, '$1'),
    normalizedText,
  );
  return applyReplacements(shortened, EQUIVALENT_KANA);
}

export function extractLatinWords(text: string): string[] {
  return foldWidthAndCase(text).match(/[a-z]+/g) ?? [];
}

/** Also joins the letters of abbreviations such as "J.S.A." and "L&R". */
function foldWidthAndCase(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/[.&]/g, '');
}

function foldKatakana(text: string): string {
  return text.replace(KATAKANA, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

function applyReplacements(text: string, replacements: Record<string, string>): string {
  return Object.entries(replacements).reduce(
    (result, [source, replacement]) => result.replaceAll(source, replacement),
    text,
  );
}
