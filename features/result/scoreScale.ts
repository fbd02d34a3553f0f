import type { TypeId } from '../content';
import type { Scores } from '../diagnosis';

/** Returns the score of `typeId` as a fraction of the highest score. */
export function getScoreRatio(scores: Scores, typeId: TypeId): number {
  return scores[typeId] / Math.max(1, ...Object.values(scores));
}

/** Returns the one-based rank of `typeId`. Equal scores share a rank. */
export function getDisplayRank(scores: Scores, typeId: TypeId): number {
  return 1 + Object.values(scores).filter((score) => score > scores[typeId]).length;
}
