import { expect, test } from '@jest/globals';

import { shippedContent as content } from '../../dev/sampleRecords';
import { getAnimalType, TYPE_IDS } from '../../features/content';

const { types } = content;

test('the tie-break order follows TYPE_IDS, from beaver to peacock', () => {
  const orders = TYPE_IDS.map((typeId) => getAnimalType(content, typeId).order);

  expect(orders).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test.each(['animal', 'name', 'description', 'iconAsset', 'studyTip', 'trait'])(
  'each of the 12 types has its own %s',
  (field) => {
    expect(new Set(types.map((type) => type[field])).size).toBe(12);
  },
);

test.each(types)('$id has a two-line description', ({ description }) => {
  expect(description).toMatch(/^.+\n.+$/);
});

test.each(types)('$id has three different strengths', ({ strengths }) => {
  expect(new Set(strengths).size).toBe(3);
});
