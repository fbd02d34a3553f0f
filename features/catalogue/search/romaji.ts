import { toHiragana } from 'wanakana';

/** A final consonant whose vowel is not typed yet, as in "bok" or an IME's ぼk. */
const PENDING_CONSONANT = /[b-df-hj-np-tv-z]$/;

/** The empty ending reads "n" as ん, and "hi" completes "c" to "chi". */
const SYLLABLE_ENDINGS = ['', 'a', 'i', 'u', 'e', 'o', 'hi'];

/** Returns the hiragana that `term` spells: one candidate per way to finish its last syllable. */
export function listKanaCandidates(term: string): string[] {
  if (!PENDING_CONSONANT.test(term)) {
    return [convertRomaji(term)];
  }
  const completedTerms = SYLLABLE_ENDINGS.map((ending) => term + ending);
  const geminatedTerm = `${term.slice(0, -1)}っ`;
  return [...completedTerms, geminatedTerm].map(convertRomaji);
}

/** Accepts Hepburn's "m" (kampo) and an IME's "nn" (onnsenn) for ん. */
function convertRomaji(term: string): string {
  return toHiragana(term.replace(/m(?=[bp]|$)/g, 'n')).replace(/ん+/g, 'ん');
}
