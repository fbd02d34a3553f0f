import { expect, test } from '@jest/globals';

import { shippedContent } from '../../dev/sampleRecords';
import { TYPE_IDS } from '../../features/content';

const AFFIX_LENGTH = 3;
/** A template repeats one prefix or suffix across all 11 subtypes of a type. */
const MAX_NAMES_PER_AFFIX = 5;

const { subtypes, types } = shippedContent;
const names = subtypes.map(({ name }) => name);

test.each(TYPE_IDS)('%s has one default subtype and one subtype per other type', (typeId) => {
  const secondaryTypeIds = subtypes
    .filter(({ primaryTypeId }) => primaryTypeId === typeId)
    .map(({ secondaryTypeId }) => secondaryTypeId);

  expect(secondaryTypeIds.sort()).toEqual([...TYPE_IDS].sort());
});

test('the 132 subtypes and 12 defaults have 144 different names', () => {
  expect(new Set(names).size).toBe(144);
});

test('no subtype name contains a type name', () => {
  expect(names.filter((name) => types.some((type) => name.includes(type.name)))).toEqual([]);
});

test.each([
  ['prefix', (name) => name.slice(0, AFFIX_LENGTH)],
  ['suffix', (name) => name.slice(-AFFIX_LENGTH)],
])('subtype names do not share a templated %s', (_, getAffix) => {
  const affixes = names.map(getAffix);

  const overusedAffixes = [...new Set(affixes)].filter(
    (affix) => affixes.filter((other) => other === affix).length > MAX_NAMES_PER_AFFIX,
  );

  expect(overusedAffixes).toEqual([]);
});
