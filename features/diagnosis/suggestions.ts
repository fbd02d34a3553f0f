import {
  type Content,
  findQualification,
  getSuggestionMap,
  isOpenToBeginners,
  listSuggestedIds,
  type Qualification,
  type TypeId,
} from '../content';

export const SUGGESTION_SLOTS = ['top', 'runnerUp', 'surprise'] as const;
export type SuggestionSlot = (typeof SUGGESTION_SLOTS)[number];

export interface Suggestion {
  qualification: Qualification;
  /** The type whose list supplied the qualification. */
  sourceTypeId: TypeId;
  reason: string;
}

export type Suggestions = Record<SuggestionSlot, Suggestion>;

/** Returns three distinct suggestions. Throws when the lists cannot supply them. */
export function selectSuggestions(
  content: Content,
  mainTypeId: TypeId,
  secondTypeId: TypeId,
): Suggestions {
  const top = findSuggestion(content, mainTypeId, 'topIds', []);
  const runnerUp = findSuggestion(content, mainTypeId, 'runnerUpIds', [top]);
  const surprise =
    findSuggestion(content, secondTypeId, 'surpriseIds', [top, runnerUp]) ??
    findSuggestion(content, mainTypeId, 'surpriseIds', [top, runnerUp]);

  if (!top || !runnerUp || !surprise) {
    throw new Error(
      `Fewer than 3 distinct suggestions for mainTypeId "${mainTypeId}", secondTypeId "${secondTypeId}"`,
    );
  }
  return { top, runnerUp, surprise };
}

/** Lists the qualifications of `typeId` that a beginner can take now, except `excludedIds`. */
export function listAlternatives(
  content: Content,
  typeId: TypeId,
  excludedIds: readonly string[],
): Qualification[] {
  return listSuggestedIds(content, typeId)
    .filter((id) => !excludedIds.includes(id))
    .flatMap((id) => findQualification(content, id) ?? [])
    .filter(isOpenToBeginners);
}

/** Returns the first listed qualification that exists and is not among `earlierSuggestions`. */
function findSuggestion(
  content: Content,
  sourceTypeId: TypeId,
  listName: `${SuggestionSlot}Ids`,
  earlierSuggestions: (Suggestion | undefined)[],
): Suggestion | undefined {
  const suggestionMap = getSuggestionMap(content, sourceTypeId);
  const excludedIds = earlierSuggestions.map((suggestion) => suggestion?.qualification.id);

  for (const id of suggestionMap[listName]) {
    const qualification = findQualification(content, id);
    if (qualification && !excludedIds.includes(id)) {
      const reason = suggestionMap.reasons[id] ?? qualification.suitsText;
      return { qualification, sourceTypeId, reason };
    }
  }
  return undefined;
}
