import { describe, expect, test } from '@jest/globals';

import { getDisplayRank, getScoreRatio } from '../../features/result/scoreScale';

const scores = { beaver: 200, owl: 800, hawk: 200, dog: 0 };

describe('getScoreRatio', () => {
  test.each([
    ['owl', 1],
    ['beaver', 0.25],
    ['dog', 0],
  ])('gives %s a ratio of %d to the highest score', (typeId, expectedRatio) => {
    expect(getScoreRatio(scores, typeId)).toBe(expectedRatio);
  });

  test('is 0, not NaN, when every score is 0', () => {
    expect(getScoreRatio({ beaver: 0, owl: 0 }, 'beaver')).toBe(0);
  });
});

describe('getDisplayRank', () => {
  test('gives the highest score rank 1', () => {
    expect(getDisplayRank(scores, 'owl')).toBe(1);
  });

  test('gives equal scores the same rank', () => {
    expect([getDisplayRank(scores, 'beaver'), getDisplayRank(scores, 'hawk')]).toEqual([2, 2]);
  });

  test('skips a rank after a tie', () => {
    expect(getDisplayRank(scores, 'dog')).toBe(4);
  });
});
