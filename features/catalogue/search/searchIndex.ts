import type { Qualification } from '../../content';
import { extractLatinWords, normalizeText, toPhoneticKey } from './normalizeText';
import { listKanaCandidates } from './romaji';

interface IndexEntry {
  qualification: Qualification;
  /** The normalized names, one per line, so that a term cannot span two of them. */
  text: string;
  phoneticKey: string;
  latinWords: string[];
}

export type SearchIndex = readonly IndexEntry[];

/** Exceeds any name in romaji, and bounds wanakana, whose cost is quadratic in input length. */
const MAX_QUERY_LENGTH = 128;
/** A shorter phonetic key occurs in unrelated names: とうけい becomes とけ. */
const MIN_PHONETIC_KEY_LENGTH = 3;
const TERM_DELIMITER = /[\s,、。]+/;
const SHORT_LATIN_TERM = /^[a-z]{1,3}$/;
/** Never read as romaji: SE does not mean せ. */
const UPPERCASE_ABBREVIATION = /^[A-Z]{2,3}$/;
/** What an IME shows after converted text until a vowel follows, as in 簿記s or ITぱsh. */
const IME_PENDING_CONSONANTS = /([^a-z])(?:[b-df-hj-np-tv-z][hy]?|ts)$/i;
const GENERIC_SUFFIX = /の?(検定|試験|資格|けんてい|しけん|しかく)$/;
/** A grade such as 準2級, or a run of one script. */
const SEGMENT = /準?\d+[級種]?|[a-z]+|[ぁ-ゖ]+|[^準\da-zぁ-ゖ]+|準/g;

/** Ordered from strict to tolerant. The first strategy with a match decides a term's result. */
const MATCH_STRATEGIES = [matchLiteralText, matchAsRomaji, matchPhoneticKey, matchBySegments];

export function buildSearchIndex(qualifications: readonly Qualification[]): SearchIndex {
  return qualifications.map((qualification) => {
    const { name, formalName, aliases, reading } = qualification;
    const names = [name, formalName, ...aliases, reading];
    const text = names.map(normalizeText).join('\n');
    const latinWords = names.flatMap(extractLatinWords);
    return { qualification, text, phoneticKey: toPhoneticKey(text), latinWords };
  });
}

/** Returns the qualifications that match every term of `query`. */
export function searchIndex(index: SearchIndex, query: string): Qualification[] {
  const foldedQuery = query.normalize('NFKC').trim();
  if (foldedQuery.length > MAX_QUERY_LENGTH) {
    return [];
  }
  let matches = matchQuery(index, foldedQuery);
  if (matches.length === 0 && IME_PENDING_CONSONANTS.test(foldedQuery)) {
    matches = matchQuery(index, foldedQuery.replace(IME_PENDING_CONSONANTS, '$1'));
  }
  return matches.map(({ qualification }) => qualification);
}

function matchQuery(index: SearchIndex, query: string): SearchIndex {
  const terms = query.split(TERM_DELIMITER).filter((term) => normalizeText(term) !== '');
  return matchAllTerms(index, terms);
}

function matchAllTerms(index: SearchIndex, terms: string[]): SearchIndex {
  let matches = terms.length > 0 ? index : [];
  for (const term of new Set(terms)) {
    const termMatches = new Set(matchTerm(index, term));
    matches = matches.filter((entry) => termMatches.has(entry));
    if (matches.length === 0) {
      break;
    }
  }
  return matches;
}

function matchTerm(index: SearchIndex, term: string): SearchIndex {
  const normalizedTerm = normalizeText(term);
  if (UPPERCASE_ABBREVIATION.test(term)) {
    return matchLiteralText(index, normalizedTerm);
  }
  for (const matchStrategy of MATCH_STRATEGIES) {
    const matches = matchStrategy(index, normalizedTerm);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/** A short Latin term must start a word: "it" matches ITパスポート, but not "Practitioner". */
function matchLiteralText(index: SearchIndex, term: string): SearchIndex {
  return SHORT_LATIN_TERM.test(term)
    ? index.filter(({ latinWords }) => latinWords.some((word) => word.startsWith(term)))
    : index.filter(({ text }) => text.includes(term));
}

function matchAsRomaji(index: SearchIndex, term: string): SearchIndex {
  const candidates = listKanaCandidates(term);
  return index.filter(({ text }) => candidates.some((candidate) => text.includes(candidate)));
}

function matchPhoneticKey(index: SearchIndex, term: string): SearchIndex {
  const keys = listKanaCandidates(term)
    .map(toPhoneticKey)
    .filter((key) => key.length >= MIN_PHONETIC_KEY_LENGTH);
  return index.filter(({ phoneticKey }) => keys.some((key) => phoneticKey.includes(key)));
}

/** Matches the parts of `term` separately: 色彩3級 as 色彩 and 3級, 宅建試験 as 宅建. */
function matchBySegments(index: SearchIndex, term: string): SearchIndex {
  const segments = term.replace(GENERIC_SUFFIX, '').match(SEGMENT) ?? [];
  const isIndivisible = segments[0] === term;
  return isIndivisible ? [] : matchAllTerms(index, segments);
}
