import { expect, test } from '@jest/globals';

import { computeFitPercent, computeScores } from '../../features/diagnosis';
import { createAnswer, createQuestion, createScores } from './contentFactories';

test('tags (2, 2, 2) then (2, 2, 3) out of 6 points are 73%', () => {
  const optionWeights = [{ cat: 2 }, { cat: 2 }, { cat: 2 }, { cat: 3 }];
  const questions = [
    createQuestion('first', optionWeights),
    createQuestion('second', optionWeights),
  ];
  const answers = [createAnswer('first', [0, 1, 2]), createAnswer('second', [0, 1, 3])];

  expect(computeFitPercent(questions, computeScores(questions, answers), 'cat')).toBe(73);
});

test('23 points out of 40 are 58%', () => {
  const questions = Array.from({ length: 20 }, (_, index) =>
    createQuestion(`question-${index}`, [{ cat: 2 }, { cat: 1 }], { kind: 'binary' }),
  );

  expect(computeFitPercent(questions, createScores({ cat: 2300 }), 'cat')).toBe(58);
});

test('the denominator uses the weights of the given type only', () => {
  const question = createQuestion('binary', [{ cat: 1 }, { dog: 3 }], { kind: 'binary' });

  expect(computeFitPercent([question], createScores({ cat: 100 }), 'cat')).toBe(100);
});

test('the maximum of a tag question is its best selection, not the sum of its tags', () => {
  const question = createQuestion('tags', [{ cat: 1 }, { cat: 3 }, { cat: 2 }]);

  expect(computeFitPercent([question], createScores({ cat: 150 }), 'cat')).toBe(50);
});

test('three tags of weight 2 raise the maximum from 200 to 201', () => {
  const question = createQuestion('tags', [{ cat: 2 }, { cat: 2 }, { cat: 2 }, { cat: 1 }]);

  // 167 / 201 rounds to 83, and 167 / 200 to 84.
  expect(computeFitPercent([question], createScores({ cat: 167 }), 'cat')).toBe(83);
});

test('is 0 when no option scores for the type', () => {
  const question = createQuestion('tags', [{ dog: 3 }, { owl: 3 }]);

  expect(computeFitPercent([question], createScores(), 'cat')).toBe(0);
});

test('is clamped to 100 when the score exceeds the maximum', () => {
  const question = createQuestion('tags', [{ cat: 1 }, { owl: 3 }]);

  expect(computeFitPercent([question], createScores({ cat: 300 }), 'cat')).toBe(100);
});
