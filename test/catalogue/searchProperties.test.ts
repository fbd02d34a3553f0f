import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import { toKana, toKatakana, toRomaji } from 'wanakana';

import { shippedContent } from '../../dev/sampleRecords';
import { createCatalogueSearch } from '../../features/catalogue/search';

const FULL_WIDTH_OFFSET = 'Ａ'.charCodeAt(0) - 'A'.charCodeAt(0);
const HALF_WIDTH_KANA = 'ｦｧｨｩｪｫｬｭｮｯｰｱｲｳｴｵｶｷｸｹｺｻｼｽｾｿﾀﾁﾂﾃﾄﾅﾆﾇﾈﾉﾊﾋﾌﾍﾎﾏﾐﾑﾒﾓﾔﾕﾖﾗﾘﾙﾚﾛﾜﾝﾞﾟ';
const HALF_WIDTH_BY_FULL_WIDTH = new Map(
  [...HALF_WIDTH_KANA].map((kana) => [kana.normalize('NFKC'), kana]),
);
/** IME keystrokes for the kana whose wanakana romanisation does not convert back. */
const IME_KEYSTROKES = { ん: 'nn', てぃ: 'thi', でぃ: 'dhi', ふぉ: 'fo', うぇ: 'we' };

const { qualifications } = shippedContent;
const searchCatalogue = createCatalogueSearch(qualifications);
const nameQueries = qualifications.flatMap(({ id, name, formalName, reading, aliases }) =>
  [name, formalName, reading, ...aliases].map((query) => ({ id, query })),
);

function findIds(query) {
  return searchCatalogue({ query, category: null, sortOrder: 'easiestFirst' }).map(({ id }) => id);
}

function listMisses(queries) {
  return queries.filter(({ id, query }) => !findIds(query).includes(id));
}

function listPrefixes(text) {
  return [...text].map((_, index) => text.slice(0, index + 1));
}

function convertToKatakana(text) {
  return toKatakana(text, { passRomaji: true });
}

function convertToFullWidth(text) {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

function convertToHalfWidth(text) {
  return [...convertToKatakana(text).normalize('NFD')]
    .map((character) => HALF_WIDTH_BY_FULL_WIDTH.get(character) ?? character)
    .join('');
}

function convertToKeystrokes(reading) {
  return toRomaji(reading, { customRomajiMapping: IME_KEYSTROKES });
}

const CONVERTERS = {
  'its own spelling': (text) => text,
  katakana: convertToKatakana,
  'half-width katakana': convertToHalfWidth,
  'full width': convertToFullWidth,
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  NFD: (text) => text.normalize('NFD'),
};

test.each(Object.entries(CONVERTERS))(
  'every name, reading and alias finds its qualification in %s',
  (_, convertText) => {
    const queries = nameQueries.map(({ id, query }) => ({ id, query: convertText(query) }));

    expect(listMisses(queries)).toEqual([]);
  },
);

test('mixing widths, cases and kana within a name does not change its results', () => {
  const converterStreams = fc.infiniteStream(fc.constantFrom(...Object.values(CONVERTERS)));

  fc.assert(
    fc.property(fc.constantFrom(...nameQueries), converterStreams, ({ query }, converters) => {
      const variant = [...query].map((character) => converters.next().value(character)).join('');

      expect(findIds(variant)).toEqual(findIds(query));
    }),
  );
});

test('every reading finds its qualification in romaji', () => {
  const queries = qualifications.map(({ id, reading }) => ({
    id,
    query: convertToKeystrokes(reading),
  }));

  expect(listMisses(queries)).toEqual([]);
});

test('the list is never empty while a reading is typed through a romaji IME', () => {
  const compositions = qualifications
    .flatMap(({ reading }) => listPrefixes(convertToKeystrokes(reading)))
    .map((keystrokes) => convertToFullWidth(toKana(keystrokes, { IMEMode: true })));

  expect(compositions.filter((query) => findIds(query).length === 0)).toEqual([]);
});

test('an arbitrary second term never adds results', () => {
  const arbitraryText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(fc.constantFrom(...nameQueries), arbitraryText, ({ query }, text) => {
      expect(findIds(query)).toEqual(expect.arrayContaining(findIds(`${query} ${text}`)));
    }),
  );
});
