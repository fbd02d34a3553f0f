import { expect, test } from '@jest/globals';

import { shippedContent } from '../../dev/sampleRecords';
import { computeDiagnosis, getAnsweredOptionIds, isValidSelection } from '../../features/diagnosis';
import { answersBySketchId } from '../fixtures/persona-answers.json';
import { sketches } from '../fixtures/persona-sketches.json';

function listAnswers(sketchId) {
  return Object.entries(answersBySketchId[sketchId]).map(([questionId, optionIds]) => ({
    questionId,
    optionIds,
  }));
}

test('every type has four sketches', () => {
  const sketchCounts = shippedContent.types.map(
    ({ id }) => sketches.filter(({ intendedTypeId }) => intendedTypeId === id).length,
  );

  expect(sketchCounts).toEqual(Array(12).fill(4));
});

test('every sketch has a valid answer to every shipped question', () => {
  const invalidAnswers = sketches.flatMap((sketch) =>
    shippedContent.questions
      .filter(
        (question) =>
          !isValidSelection(question, getAnsweredOptionIds(question, listAnswers(sketch.id))),
      )
      .map((question) => `${sketch.id}/${question.id}`),
  );

  expect(invalidAnswers).toEqual([]);
});

test.each([
  ['quick', 0.8],
  ['thorough', 0.9],
])(
  'in %s mode the share of sketches given their intended type is at least %d',
  (mode, minimumShare) => {
    const matches = sketches.filter(
      ({ id, intendedTypeId }) =>
        computeDiagnosis(shippedContent, mode, listAnswers(id)).typeId === intendedTypeId,
    );

    expect(matches.length / sketches.length).toBeGreaterThanOrEqual(minimumShare);
  },
);
