import type { Category, Qualification } from '../../content';
import { buildSearchIndex, type SearchIndex, searchIndex } from './searchIndex';

export interface CatalogueFilter {
  query: string;
  category: Category | null;
  sortOrder: 'easiestFirst' | 'hardestFirst';
}

/** Returns a function that filters and sorts `qualifications`. The first query builds the index. */
export function createCatalogueSearch(
  qualifications: readonly Qualification[],
): (filter: CatalogueFilter) => Qualification[] {
  let index: SearchIndex | undefined;

  function findByQuery(query: string): readonly Qualification[] {
    if (query.trim() === '') {
      return qualifications;
    }
    index ??= buildSearchIndex(qualifications);
    return searchIndex(index, query);
  }

  return ({ query, category, sortOrder }) => {
    const direction = sortOrder === 'easiestFirst' ? 1 : -1;
    return findByQuery(query)
      .filter((qualification) => category === null || qualification.category === category)
      .sort((left, right) => direction * compareDifficulty(left, right));
  };
}

/** Orders by difficulty, then by study period, then by cost. */
function compareDifficulty(left: Qualification, right: Qualification): number {
  return (
    left.difficulty - right.difficulty ||
    left.periodMaxMonths - right.periodMaxMonths ||
    left.periodMinMonths - right.periodMinMonths ||
    left.costMinYen - right.costMinYen
  );
}
