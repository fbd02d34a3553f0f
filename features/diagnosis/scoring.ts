import { type Option, type Question, TYPE_IDS, type TypeId } from '../content';
import { type Answer, getAnsweredOptionIds, selectOptions } from './questions';

/** Integer scores in hundredths of a point. */
export type Scores = Record<TypeId, number>;

export const HUNDREDTHS_PER_POINT = 100;

/** Divides non-negative integers and rounds half up, with no fractional intermediate rounding. */
export function divideRounded(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Each option's weight is divided by the selection size and rounded before it is summed. */
export function scoreSelection(selectedOptions: readonly Option[], typeId: TypeId): number {
  let score = 0;
  for (const option of selectedOptions) {
    const weight = option.weights[typeId] ?? 0;
    score += divideRounded(weight * HUNDREDTHS_PER_POINT, selectedOptions.length);
  }
  return score;
}

export function computeScores(questions: readonly Question[], answers: readonly Answer[]): Scores {
  const scores = Object.fromEntries(TYPE_IDS.map((typeId) => [typeId, 0])) as Scores;
  for (const question of questions) {
    const selectedOptions = selectOptions(question, getAnsweredOptionIds(question, answers));
    for (const typeId of TYPE_IDS) {
      scores[typeId] += scoreSelection(selectedOptions, typeId);
    }
  }
  return scores;
}
