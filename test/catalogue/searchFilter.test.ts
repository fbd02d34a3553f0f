import { expect, jest, test } from '@jest/globals';

import { shippedContent } from '../../dev/sampleRecords';
import { createCatalogueSearch } from '../../features/catalogue/search';

const { qualifications } = shippedContent;
const DEFAULT_FILTER = { query: '', category: null, sortOrder: 'easiestFirst' };

function createQualification(overrides) {
  return { ...qualifications[0], ...overrides };
}

function findIds(catalogue, filter = {}) {
  return createCatalogueSearch(catalogue)({ ...DEFAULT_FILTER, ...filter }).map(({ id }) => id);
}

/** Only indexing reads `aliases`, so the calls of `getAliases` count the index builds. */
function createObservedSearch() {
  const getAliases = jest.fn(() => []);
  const qualification = Object.defineProperty(createQualification({}), 'aliases', {
    get: getAliases,
  });
  return { getAliases, searchCatalogue: createCatalogueSearch([qualification]) };
}

test.each(['', ' ', '　'])('the blank query "%s" lists the whole catalogue', (query) => {
  expect(findIds(qualifications, { query })).toHaveLength(qualifications.length);
});

test('a category excludes the other categories', () => {
  const catalogue = [
    createQualification({ id: 'tea', category: 'food' }),
    createQualification({ id: 'castle', category: 'hobby' }),
  ];

  expect(findIds(catalogue, { category: 'hobby' })).toEqual(['castle']);
});

test('a category narrows the matches of a query', () => {
  expect(findIds(qualifications, { query: 'メンタルヘルス', category: 'health' })).toEqual([
    'mental-health-3',
  ]);
});

test('a category without a literal match does not fall back to romaji', () => {
  expect(findIds(qualifications, { query: 'ai', category: 'hobby' })).toEqual([]);
});

test.each([
  ['easiestFirst', ['easy', 'medium', 'hard']],
  ['hardestFirst', ['hard', 'medium', 'easy']],
])('%s sorts by difficulty', (sortOrder, expectedIds) => {
  const catalogue = [
    createQualification({ id: 'medium', difficulty: 3 }),
    createQualification({ id: 'hard', difficulty: 5 }),
    createQualification({ id: 'easy', difficulty: 1 }),
  ];

  expect(findIds(catalogue, { sortOrder })).toEqual(expectedIds);
});

test('equal difficulties are ordered by period, then by cost', () => {
  const catalogue = [
    createQualification({ id: 'long', periodMaxMonths: 3, costMinYen: 0 }),
    createQualification({ id: 'short-expensive', periodMaxMonths: 2, costMinYen: 5000 }),
    createQualification({ id: 'short-cheap', periodMaxMonths: 2, costMinYen: 1000 }),
  ];

  expect(findIds(catalogue)).toEqual(['short-cheap', 'short-expensive', 'long']);
});

test.each(['easiestFirst', 'hardestFirst'])('%s keeps ties in catalogue order', (sortOrder) => {
  const catalogue = ['b', 'c', 'a'].map((id) => createQualification({ id }));

  expect(findIds(catalogue, { sortOrder })).toEqual(['b', 'c', 'a']);
});

test('sorting does not mutate the catalogue', () => {
  const catalogue = [...qualifications];

  findIds(catalogue, { sortOrder: 'hardestFirst' });

  expect(catalogue).toEqual(qualifications);
});

test('an empty query does not build the index', () => {
  const { getAliases, searchCatalogue } = createObservedSearch();

  searchCatalogue(DEFAULT_FILTER);

  expect(getAliases).not.toHaveBeenCalled();
});

test('successive queries build the index once', () => {
  const { getAliases, searchCatalogue } = createObservedSearch();

  searchCatalogue({ ...DEFAULT_FILTER, query: 'ぼ' });
  searchCatalogue({ ...DEFAULT_FILTER, query: 'ぼき' });

  expect(getAliases).toHaveBeenCalledTimes(1);
});
