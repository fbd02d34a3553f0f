export { computeDiagnosis } from './computeDiagnosis';
export { computeFitPercent } from './fit';
export {
  getAnsweredOptionIds,
  getSelectionLimit,
  isValidSelection,
  MAX_TAG_COUNT,
  QUESTION_COUNTS,
  QUIZ_MODES,
  selectOptions,
  selectQuestions,
  upsertAnswer,
} from './questions';
export type { Answer, QuizMode } from './questions';
export { rankTypes } from './ranking';
export type { Reason } from './reasons';
export { computeScores, HUNDREDTHS_PER_POINT } from './scoring';
export type { Scores } from './scoring';
export { listAlternatives, SUGGESTION_SLOTS } from './suggestions';
export type { Suggestion, SuggestionSlot } from './suggestions';
export { validateContent } from './validateContent';
