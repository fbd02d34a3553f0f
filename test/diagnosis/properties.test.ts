import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import type { Question, TypeId } from '../../features/content';
import {
  computeDiagnosis,
  computeFitPercent,
  computeScores,
  upsertAnswer,
} from '../../features/diagnosis';
import { questionsArbitrary, quizArbitrary, typeIdArbitrary } from './arbitraries';
import { createScores } from './contentFactories';
import { listLegalAnswers } from './listLegalAnswers';

function computeBruteForceMaximum(questions: readonly Question[], typeId: TypeId): number {
  let maxScore = 0;
  for (const question of questions) {
    const scores = listLegalAnswers(question).map(
      (answer) => computeScores([question], [answer])[typeId],
    );
    maxScore += Math.max(...scores);
  }
  return maxScore;
}

test('the three suggestions are distinct', () => {
  fc.assert(
    fc.property(quizArbitrary, ({ content, mode, answers }) => {
      const { suggestions } = computeDiagnosis(content, mode, answers);
      const ids = Object.values(suggestions).map(({ qualification }) => qualification.id);

      expect(new Set(ids).size).toBe(3);
    }),
  );
});

test('the main type has the highest score', () => {
  fc.assert(
    fc.property(quizArbitrary, ({ content, mode, answers }) => {
      const { typeId, scores } = computeDiagnosis(content, mode, answers);

      expect(scores[typeId]).toBe(Math.max(...Object.values(scores)));
    }),
  );
});

test('the fit is an integer from 0 to 100', () => {
  const thoroughQuizArbitrary = quizArbitrary.filter(({ mode }) => mode === 'thorough');

  fc.assert(
    fc.property(thoroughQuizArbitrary, ({ content, mode, answers }) => {
      const { fitPercent } = computeDiagnosis(content, mode, answers);

      expect(Number.isInteger(fitPercent)).toBe(true);
      expect(fitPercent).toBeGreaterThanOrEqual(0);
      expect(fitPercent).toBeLessThanOrEqual(100);
    }),
  );
});

test('the order in which tags are selected does not change the diagnosis', () => {
  fc.assert(
    fc.property(quizArbitrary, ({ content, mode, answers }) => {
      const reorderedAnswers = answers.map((answer) => ({
        ...answer,
        optionIds: [...answer.optionIds].reverse(),
      }));

      expect(computeDiagnosis(content, mode, reorderedAnswers)).toEqual(
        computeDiagnosis(content, mode, answers),
      );
    }),
  );
});

test('a changed answer equals having given that answer first', () => {
  fc.assert(
    fc.property(quizArbitrary, ({ content, mode, answers, otherAnswers }) => {
      for (const [index, changedAnswer] of otherAnswers.entries()) {
        expect(computeDiagnosis(content, mode, upsertAnswer(answers, changedAnswer))).toEqual(
          computeDiagnosis(content, mode, answers.with(index, changedAnswer)),
        );
      }
    }),
  );
});

// The fit first rounds to 100 at 99.5% of the denominator, which exposes an error of 0.01 point.
test('the fit denominator equals the brute-force maximum', () => {
  fc.assert(
    fc.property(questionsArbitrary, typeIdArbitrary, (questions, typeId) => {
      const maxScore = computeBruteForceMaximum(questions, typeId);
      fc.pre(maxScore > 0);
      const boundaryScore = Math.ceil((995 * maxScore) / 1000);

      const fitPercents = [boundaryScore - 1, boundaryScore].map((score) =>
        computeFitPercent(questions, createScores({ [typeId]: score }), typeId),
      );

      expect(fitPercents).toEqual([99, 100]);
    }),
  );
});
