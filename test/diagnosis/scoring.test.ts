import { expect, test } from '@jest/globals';

import { computeScores } from '../../features/diagnosis';
import { createAnswer, createQuestion, createScores } from './contentFactories';

test('sums the weights of the selected options in hundredths', () => {
  const questions = [
    createQuestion('first', [{ beaver: 3, owl: 1 }, { hawk: 3 }], { kind: 'binary' }),
    createQuestion('second', [{ dog: 2 }, { beaver: 2 }], { kind: 'binary' }),
  ];

  const scores = computeScores(questions, [
    createAnswer('first', [0]),
    createAnswer('second', [1]),
  ]);

  expect(scores).toEqual(createScores({ beaver: 500, owl: 100 }));
});

test.each([1, 2, 3])('a selection of %i tags of weight 3 scores 300', (tagCount) => {
  const question = createQuestion('tags', [{ cat: 3 }, { cat: 3 }, { cat: 3 }]);
  const answer = createAnswer('tags', [0, 1, 2].slice(0, tagCount));

  expect(computeScores([question], [answer]).cat).toBe(300);
});

test.each([
  { weights: [1, 1, 1], expectedScore: 99 },
  { weights: [2, 2, 2], expectedScore: 201 },
  { weights: [0, 2, 3], expectedScore: 167 },
  { weights: [2, 2, 1], expectedScore: 167 },
])('rounds each of $weights before summing to $expectedScore', ({ weights, expectedScore }) => {
  const question = createQuestion(
    'tags',
    weights.map((weight) => ({ cat: weight })),
  );

  expect(computeScores([question], [createAnswer('tags', [0, 1, 2])]).cat).toBe(expectedScore);
});

test('an unanswered question scores nothing', () => {
  const question = createQuestion('asked', [{ cat: 3 }, { dog: 3 }]);

  expect(computeScores([question], [])).toEqual(createScores());
});

test('ignores an answer to a question that is not asked', () => {
  const question = createQuestion('asked', [{ cat: 3 }, { dog: 3 }]);

  expect(computeScores([question], [createAnswer('removed', [0])])).toEqual(createScores());
});

test('an unknown option id does not count toward the selection size', () => {
  const question = createQuestion('tags', [{ cat: 3 }, { dog: 3 }]);

  expect(computeScores([question], [createAnswer('tags', [0, 99])]).cat).toBe(300);
});
