import * as fc from 'fast-check';

import { type Question, TYPE_IDS } from '../../features/content';
import { QUIZ_MODES, selectQuestions } from '../../features/diagnosis';
import { createContent, createQualification, createQuestion } from './contentFactories';
import { listLegalAnswers } from './listLegalAnswers';

/** Few ids, so that the suggestion lists overlap in most runs. */
const QUALIFICATION_IDS = ['first', 'second', 'third', 'fourth'];

export const typeIdArbitrary = fc.constantFrom(...TYPE_IDS);

const weightsArbitrary = fc.dictionary(typeIdArbitrary, fc.integer({ min: 0, max: 3 }));

/** Any 4 entries include 3 existing ids, so three distinct suggestions always exist. */
const suggestionIdsArbitrary = fc.shuffledSubarray([...QUALIFICATION_IDS, 'missing'], {
  minLength: 4,
});

const suggestionMapsArbitrary = fc.tuple(
  ...TYPE_IDS.map((typeId) =>
    fc.record({
      typeId: fc.constant(typeId),
      topIds: suggestionIdsArbitrary,
      runnerUpIds: suggestionIdsArbitrary,
      surpriseIds: suggestionIdsArbitrary,
      reasons: fc.constant({}),
    }),
  ),
);

const questionFieldsArbitrary = fc.record({
  kind: fc.constantFrom('binary', 'tags'),
  mode: fc.constantFrom('quick', 'thorough', 'both'),
  optionWeights: fc.array(weightsArbitrary, { minLength: 2, maxLength: 12 }),
});

export const questionsArbitrary = fc
  .array(questionFieldsArbitrary, { minLength: 1, maxLength: 12 })
  .map((questionFields) =>
    questionFields.map(({ kind, mode, optionWeights }, orderIndex) => {
      const usedWeights = kind === 'binary' ? optionWeights.slice(0, 2) : optionWeights;
      return createQuestion(`question-${orderIndex}`, usedWeights, { kind, mode, orderIndex });
    }),
  );

function createAnswersArbitrary(questions: readonly Question[]) {
  return fc.tuple(...questions.map((question) => fc.constantFrom(...listLegalAnswers(question))));
}

/** Random content and mode, with two independent, complete sets of legal answers. */
export const quizArbitrary = fc
  .tuple(questionsArbitrary, suggestionMapsArbitrary, fc.constantFrom(...QUIZ_MODES))
  .chain(([questions, suggestions, mode]) => {
    const qualifications = QUALIFICATION_IDS.map((id) => createQualification(id));
    const answersArbitrary = createAnswersArbitrary(selectQuestions(questions, mode));
    return fc.record({
      content: fc.constant(createContent({ questions, suggestions, qualifications })),
      mode: fc.constant(mode),
      answers: answersArbitrary,
      otherAnswers: answersArbitrary,
    });
  })
  .filter(({ answers }) => answers.length > 0);
