import { expect, test } from '@jest/globals';

import { computeScores, rankTypes } from '../../features/diagnosis';
import { createAnimalTypes, createAnswer, createQuestion, createScores } from './contentFactories';

const types = createAnimalTypes();

test('orders the types by descending score', () => {
  const scores = createScores({ beaver: 100, peacock: 301, cat: 300 });

  expect(rankTypes(scores, types).slice(0, 3)).toEqual(['peacock', 'cat', 'beaver']);
});

test('a tie for first goes to the lower order', () => {
  const scores = createScores({ owl: 300, beaver: 300 });

  expect(rankTypes(scores, types).slice(0, 2)).toEqual(['beaver', 'owl']);
});

test('a tie for second goes to the lower order', () => {
  const scores = createScores({ peacock: 500, panda: 300, hawk: 300 });

  expect(rankTypes(scores, types).slice(0, 3)).toEqual(['peacock', 'hawk', 'panda']);
});

test('the tie-break reads the order field, not the array index', () => {
  const ranking = rankTypes(createScores(), [
    { id: 'beaver', order: 2 },
    { id: 'owl', order: 1 },
  ]);

  expect(ranking).toEqual(['owl', 'beaver']);
});

// In floating point, 0.67 + 0.67 + 0.33 exceeds 0 + 0.67 + 1, which would select owl.
test('tags worth (0, 2, 3) to beaver and (2, 2, 1) to owl rank beaver first', () => {
  const question = createQuestion('tags', [
    { owl: 2 },
    { beaver: 2, owl: 2 },
    { beaver: 3, owl: 1 },
  ]);
  const scores = computeScores([question], [createAnswer('tags', [0, 1, 2])]);

  expect(rankTypes(scores, types).slice(0, 2)).toEqual(['beaver', 'owl']);
});
