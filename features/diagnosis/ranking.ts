import type { AnimalType, TypeId } from '../content';
import type { Scores } from './scoring';

/** Orders type ids by descending score. At every rank a tie goes to the lower `order`. */
export function rankTypes(
  scores: Scores,
  types: readonly Pick<AnimalType, 'id' | 'order'>[],
): TypeId[] {
  return [...types]
    .sort((left, right) => scores[right.id] - scores[left.id] || left.order - right.order)
    .map((type) => type.id);
}
