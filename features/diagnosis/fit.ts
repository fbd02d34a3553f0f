import type { Question, TypeId } from '../content';
import { getSelectionLimit } from './questions';
import { divideRounded, type Scores, scoreSelection } from './scoring';

/** Returns the score of `typeId` as a percentage of the highest that `questions` allow it. */
export function computeFitPercent(
  questions: readonly Question[],
  scores: Scores,
  typeId: TypeId,
): number {
  const maxScore = questions.reduce((sum, question) => sum + computeMaxScore(question, typeId), 0);
  return maxScore === 0 ? 0 : Math.min(100, divideRounded(100 * scores[typeId], maxScore));
}

/** Tries every selection size, because rounding makes three tags of weight 2 worth 201, not 200. */
function computeMaxScore(question: Question, typeId: TypeId): number {
  const optionsByWeight = [...question.options].sort(
    (left, right) => (right.weights[typeId] ?? 0) - (left.weights[typeId] ?? 0),
  );
  let maxScore = 0;
  for (let optionCount = 1; optionCount <= getSelectionLimit(question); optionCount += 1) {
    maxScore = Math.max(maxScore, scoreSelection(optionsByWeight.slice(0, optionCount), typeId));
  }
  return maxScore;
}
