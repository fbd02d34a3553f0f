import { type Content, parseContent, TYPE_IDS } from '../content';
import { QUESTION_COUNTS, QUIZ_MODES, selectQuestions } from './questions';
import { selectSuggestions } from './suggestions';

const MIN_THOROUGH_TAG_QUESTION_COUNT = 4;

/** Parses `contentFiles` and checks that every possible diagnosis can complete. Throws if not. */
export function validateContent(contentFiles: unknown): Content {
  const content = parseContent(contentFiles);
  assertQuestionCounts(content);
  assertSuggestionsForEveryPair(content);
  return content;
}

function assertQuestionCounts({ questions }: Content) {
  for (const mode of QUIZ_MODES) {
    const questionCount = selectQuestions(questions, mode).length;
    if (questionCount !== QUESTION_COUNTS[mode]) {
      throw new Error(
        `Mode "${mode}" has ${questionCount} questions, expected ${QUESTION_COUNTS[mode]}`,
      );
    }
  }
  const tagQuestions = selectQuestions(questions, 'thorough').filter(({ kind }) => kind === 'tags');
  if (tagQuestions.length < MIN_THOROUGH_TAG_QUESTION_COUNT) {
    throw new Error(
      `Mode "thorough" has ${tagQuestions.length} tag questions, expected at least ${MIN_THOROUGH_TAG_QUESTION_COUNT}`,
    );
  }
}

function assertSuggestionsForEveryPair(content: Content) {
  for (const mainTypeId of TYPE_IDS) {
    for (const secondTypeId of TYPE_IDS.filter((typeId) => typeId !== mainTypeId)) {
      selectSuggestions(content, mainTypeId, secondTypeId);
    }
  }
}
