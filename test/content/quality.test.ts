import { expect, test } from '@jest/globals';

import { readBundledContent } from '../../features/content';
import {
  getAnsweredOptionIds,
  isValidSelection,
  QUIZ_MODES,
  validateContent,
} from '../../features/diagnosis';
import { createAnswerSimulator } from '../../scripts/quality/answerSimulator';
import { evaluateTargets } from '../../scripts/quality/evaluateTargets';
import { measureQuality } from '../../scripts/quality/measureQuality';

const SEED = 1;
const content = validateContent(readBundledContent());

// Below about 1,000 people per type, sampling error alone dominates typeFrequencyRatio.
test.each([...QUIZ_MODES])('the %s questions meet every quality target', (mode) => {
  const metrics = measureQuality(content, mode, { seed: SEED, personCountPerType: 1000 });

  expect(evaluateTargets(metrics, mode).filter(({ isMet }) => !isMet)).toEqual([]);
});

test('questions whose options all have the same weights miss every simulated target', () => {
  const questions = content.questions.map((question) => ({
    ...question,
    options: question.options.map((option) => ({ ...option, weights: { beaver: 1, owl: 1 } })),
  }));
  const metrics = measureQuality({ ...content, questions }, 'quick', {
    seed: SEED,
    personCountPerType: 10,
  });

  const misses = evaluateTargets(metrics, 'quick').filter(({ isMet }) => !isMet);

  expect(misses.map(({ target, value }) => [target.metricName, value])).toEqual([
    ['accuracyPercent', 100 / 12],
    ['worstTypeAccuracyPercent', 0],
    ['typeFrequencyRatio', Infinity],
    ['tiePercent', 100],
  ]);
});

test('a simulated person gives a legal answer to every question', () => {
  const simulator = createAnswerSimulator(content.questions, SEED);
  const answerSets = Array.from({ length: 100 }, simulator.simulateRandomPerson);

  const invalidAnswerSets = answerSets.filter((answers) =>
    content.questions.some(
      (question) => !isValidSelection(question, getAnsweredOptionIds(question, answers)),
    ),
  );

  expect(invalidAnswerSets).toEqual([]);
});

test('the seed determines the simulated answers', () => {
  const simulateAnswers = (seed: number) =>
    createAnswerSimulator(content.questions, seed).simulateClearPerson('cat');

  expect(simulateAnswers(SEED)).toEqual(simulateAnswers(SEED));
  expect(simulateAnswers(SEED)).not.toEqual(simulateAnswers(SEED + 1));
});
