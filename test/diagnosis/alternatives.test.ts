import { expect, test } from '@jest/globals';

import type { Content, Qualification } from '../../features/content';
import { listAlternatives } from '../../features/diagnosis';
import { createContent, createQualification, createSuggestionMaps } from './contentFactories';

function listCatAlternativeIds(content: Content, excludedIds: string[] = []): string[] {
  return listAlternatives(content, 'cat', excludedIds).map(({ id }) => id);
}

test('lists the qualifications of the type except excludedIds', () => {
  expect(listCatAlternativeIds(createContent(), ['cat-top'])).toEqual([
    'cat-runner-up',
    'cat-surprise',
  ]);
});

test('lists a qualification once when two lists contain it', () => {
  const suggestions = createSuggestionMaps({ cat: { surpriseIds: ['cat-top'] } });

  expect(listCatAlternativeIds(createContent({ suggestions }))).toEqual([
    'cat-top',
    'cat-runner-up',
  ]);
});

test.each<Partial<Qualification>>([
  { entry: 'restricted' },
  { isPaused: true },
  { minimumAge: 20 },
])('omits a qualification with %j', (overrides) => {
  const content = createContent({ qualifications: [createQualification('cat-top', overrides)] });

  expect(listCatAlternativeIds(content)).toEqual([]);
});

test.each<Partial<Qualification>>([{ entry: 'course' }, { minimumAge: 19 }])(
  'includes a qualification with %j',
  (overrides) => {
    const content = createContent({ qualifications: [createQualification('cat-top', overrides)] });

    expect(listCatAlternativeIds(content)).toEqual(['cat-top']);
  },
);
