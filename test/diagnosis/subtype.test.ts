import { expect, test } from '@jest/globals';

import { selectSubtype } from '../../features/diagnosis/subtype';
import { createContent, createSubtype } from './contentFactories';

test('selects the subtype whose primary is the main type and secondary is the second', () => {
  expect(selectSubtype(createContent(), 'cat', 'owl').id).toBe('cat-owl');
});

test('falls back to the default subtype of the main type', () => {
  const content = createContent({
    subtypes: [
      createSubtype('owl', 'cat'),
      createSubtype('cat', 'dog'),
      createSubtype('cat', 'cat'),
    ],
  });

  expect(selectSubtype(content, 'cat', 'owl').id).toBe('cat-cat');
});
