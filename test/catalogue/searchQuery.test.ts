import { describe, expect, test } from '@jest/globals';

import { shippedContent } from '../../dev/sampleRecords';
import { createCatalogueSearch } from '../../features/catalogue/search';

const { qualifications } = shippedContent;
const searchCatalogue = createCatalogueSearch(qualifications);

function findIds(query) {
  return searchCatalogue({ query, category: null, sortOrder: 'easiestFirst' })
    .map(({ id }) => id)
    .sort();
}

describe('spelling', () => {
  test.each(['簿記', 'ぼき', 'ボキ', 'ﾎﾞｷ', 'boki', 'BOKI', 'ｂｏｋｉ', ' 簿記　', '簿記。'])(
    '"%s" finds the bookkeeping exams',
    (query) => {
      expect(findIds(query)).toEqual(['boki-2', 'boki-3', 'zenkei-boki-3']);
    },
  );

  test('an alias finds its qualification', () => {
    expect(findIds('宅建')).toEqual(['takken']);
  });

  test.each([
    'インテリアコーディネータ',
    'インテリアコーディネイター',
    'インテリア・コーディネーター',
    'いんてりあこおでぃねえたあ',
    'ｲﾝﾃﾘｱｺ-ﾃﾞｨﾈ-ﾀ-',
    'interiako-dine-ta-',
  ])('"%s" matches despite its long vowels and separators', (query) => {
    expect(findIds(query)).toEqual(['interior-coordinator']);
  });

  test.each([
    ['gyouseishoshi', 'gyoseishoshi'],
    ['gyoseishoshi', 'gyoseishoshi'],
    ['syarousi', 'sharoshi'],
    ['kampo', 'yakuzen-kampo'],
    ['onnsenn', 'onsen-sommelier'],
    ['katazuke', 'seiri-shuno-2'],
    ['sekyuriti', 'security-management'],
  ])('the romanisation "%s" finds %s', (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
  });

  test.each(['宅建試験', '宅建の資格'])('"%s" matches despite its generic suffix', (query) => {
    expect(findIds(query)).toEqual(['takken']);
  });
});

describe('grades', () => {
  test.each([
    '簿記３級',
    '簿記　3級',
    '簿記三級',
    '3級 簿記',
    'ボキ3級',
    '簿記さんきゅう',
    'boki3kyu',
  ])('"%s" finds only the third grade', (query) => {
    expect(findIds(query)).toEqual(['boki-3', 'zenkei-boki-3']);
  });

  test.each([
    ['色彩3級', 'shikisai-3'],
    ['英検2級', 'eiken-2'],
    ['英検準２', 'eiken-pre2'],
    ['電気工事士2種', 'denki-kojishi-2'],
    ['危険物乙四', 'kikenbutsu-otsu4'],
  ])('"%s" finds only %s', (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
  });

  test('a grade that is not listed finds nothing', () => {
    expect(findIds('簿記9級')).toEqual([]);
  });
});

describe('unfinished input', () => {
  test.each(['ぼk', 'ぼｋ', 'bok', 'にっｓｈ', '簿記ｓ', '簿記　ｓ', '簿記3ｋｙ'])(
    '"%s" keeps 日商簿記3級 in the list',
    (query) => {
      expect(findIds(query)).toContain('boki-3');
    },
  );
});

describe('precision', () => {
  test.each([
    ['ＦＰ', ['fp-2', 'fp-3']],
    ['fp', ['fp-2', 'fp-3']],
    ['IT', ['it-passport']],
    ['it', ['it-passport']],
    ['MOS', ['mos-excel', 'mos-word']],
    ['mos', ['mos-excel', 'mos-word']],
    ['ai', ['g-kentei', 'seisei-ai-passport']],
  ])('the abbreviation "%s" finds only %j', (query, expectedIds) => {
    expect(findIds(query)).toEqual(expectedIds);
  });

  test.each(['SE', 'UI'])('the unlisted abbreviation "%s" is not read as romaji', (query) => {
    expect(findIds(query)).toEqual([]);
  });

  test('an exact reading excludes names that match only without long vowels', () => {
    expect(findIds('とうけい')).toEqual(['toukei-3']);
  });

  test.each([
    '.*',
    '(',
    '[a-z]',
    '\\',
    '^簿記$',
    '簿記|FP',
    '%',
    'ー',
    '😀',
    '\ud83d',
    '__proto__',
  ])('%j is plain text that matches nothing', (query) => {
    expect(findIds(query)).toEqual([]);
  });

  test.each(['a', 'ボ', '簿記'])('"%s" repeated 100,000 times matches nothing', (text) => {
    expect(findIds(text.repeat(100_000))).toEqual([]);
  });
});
