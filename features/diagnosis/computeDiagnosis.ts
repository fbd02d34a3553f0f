import type { Content, Subtype, TypeId } from '../content';
import { computeFitPercent } from './fit';
import { type Answer, type QuizMode, selectQuestions } from './questions';
import { rankTypes } from './ranking';
import { type Reason, selectReasons } from './reasons';
import { computeScores, type Scores } from './scoring';
import { selectSubtype } from './subtype';
import { selectSuggestions, type Suggestions } from './suggestions';

interface Diagnosis {
  typeId: TypeId;
  /** The other types whose score equals that of `typeId`. */
  tiedTypeIds: TypeId[];
  scores: Scores;
  subtype: Subtype | null;
  fitPercent: number | null;
  suggestions: Suggestions;
  reasons: Reason[];
}

export function computeDiagnosis(
  content: Content,
  mode: QuizMode,
  answers: readonly Answer[],
): Diagnosis {
  const questions = selectQuestions(content.questions, mode);
  const scores = computeScores(questions, answers);
  const [typeId, ...otherTypeIds] = rankTypes(scores, content.types);
  const [secondTypeId] = otherTypeIds;
  if (!typeId || !secondTypeId) {
    throw new Error(`content.types needs at least 2 entries, has ${content.types.length}`);
  }
  const isThorough = mode === 'thorough';

  return {
    typeId,
    tiedTypeIds: otherTypeIds.filter((otherTypeId) => scores[otherTypeId] === scores[typeId]),
    scores,
    subtype: isThorough ? selectSubtype(content, typeId, secondTypeId) : null,
    fitPercent: isThorough ? computeFitPercent(questions, scores, typeId) : null,
    suggestions: selectSuggestions(content, typeId, secondTypeId),
    reasons: selectReasons(questions, answers, typeId),
  };
}
