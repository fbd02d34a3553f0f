import { expect, test } from '@jest/globals';

import { readBundledContent } from '../../features/content';
import {
  computeDiagnosis,
  getAnsweredOptionIds,
  isValidSelection,
  selectQuestions,
  validateContent,
} from '../../features/diagnosis';
import tieAnswers from '../fixtures/tie-answers.json';

const content = validateContent(readBundledContent());
const questions = selectQuestions(content.questions, 'quick');

test('the fixture answers the quick questions in order', () => {
  expect(tieAnswers.map(({ questionId }) => questionId)).toEqual(questions.map(({ id }) => id));
});

test('every answer in the fixture is a valid selection', () => {
  const invalidQuestions = questions.filter(
    (question) => !isValidSelection(question, getAnsweredOptionIds(question, tieAnswers)),
  );

  expect(invalidQuestions).toEqual([]);
});

test('the fixture ties beaver and owl for first, and beaver wins', () => {
  const diagnosis = computeDiagnosis(content, 'quick', tieAnswers);

  expect(diagnosis).toMatchObject({ typeId: 'beaver', tiedTypeIds: ['owl'] });
});
