import { expect, test } from '@jest/globals';

import { listOtherNames } from '../../features/catalogue/listOtherNames';

const names = { name: 'FP3級', formalName: '3級ファイナンシャル・プランニング技能士' };

test('keeps the distinct aliases in their order', () => {
  const aliases = ['ファイナンシャルプランナー', 'お金の資格', 'FP技能検定'];

  expect(listOtherNames({ ...names, aliases })).toEqual(aliases);
});

test.each([
  ['a reading in hiragana', 'えふぴー'],
  ['a fragment of the name', 'FP'],
  ['a fragment of the formal name', 'プランニング技能士'],
])('omits %s', (_, alias) => {
  expect(listOtherNames({ ...names, aliases: [alias] })).toEqual([]);
});
