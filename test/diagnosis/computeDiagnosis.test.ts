import { expect, test } from '@jest/globals';

import { computeDiagnosis } from '../../features/diagnosis';
import { createAnswer, createContent, createQuestion, createScores } from './contentFactories';

const content = createContent({
  questions: [
    createQuestion('shared', [
      { cat: 3, owl: 2 },
      { panda: 2, owl: 2, beaver: 2 },
    ]),
    createQuestion('thorough-only', [{ dog: 3, cat: 1 }, { cat: 3 }], {
      mode: 'thorough',
      orderIndex: 1,
    }),
  ],
});
const answers = [createAnswer('shared', [0]), createAnswer('thorough-only', [0])];

test('a thorough diagnosis derives every field from the main and second types', () => {
  expect(computeDiagnosis(content, 'thorough', answers)).toMatchObject({
    typeId: 'cat',
    tiedTypeIds: [],
    scores: createScores({ cat: 400, dog: 300, owl: 200 }),
    subtype: { id: 'cat-dog' },
    fitPercent: 67,
    suggestions: {
      top: { qualification: { id: 'cat-top' } },
      runnerUp: { qualification: { id: 'cat-runner-up' } },
      surprise: { qualification: { id: 'dog-surprise' } },
    },
    reasons: [{ questionText: 'shared' }, { questionText: 'thorough-only' }],
  });
});

test('a quick diagnosis has no fit and no subtype', () => {
  const diagnosis = computeDiagnosis(content, 'quick', answers);

  expect(diagnosis).toMatchObject({ fitPercent: null, subtype: null });
});

test('a quick diagnosis scores only the quick questions', () => {
  const { scores } = computeDiagnosis(content, 'quick', answers);

  expect(scores).toEqual(createScores({ cat: 300, owl: 200 }));
});

test('a quick diagnosis takes the surprise from the second type', () => {
  const { suggestions } = computeDiagnosis(content, 'quick', answers);

  expect(suggestions.surprise.qualification.id).toBe('owl-surprise');
});

test('lists every other type that ties for first', () => {
  const diagnosis = computeDiagnosis(content, 'quick', [createAnswer('shared', [1])]);

  expect(diagnosis).toMatchObject({ typeId: 'beaver', tiedTypeIds: ['owl', 'panda'] });
});
