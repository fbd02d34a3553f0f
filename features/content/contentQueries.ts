import type {
  AnimalType,
  Content,
  Qualification,
  Subtype,
  TypeId,
  TypeSuggestionMap,
} from './contentSchemas';

/** The app does not ask for an age, so it never volunteers an exam limited to this age or over. */
const EXCLUDED_MINIMUM_AGE = 20;

function requireRecord<Item>(record: Item | undefined, recordName: string, typeId: TypeId): Item {
  if (record === undefined) {
    throw new Error(`Content has no ${recordName} for typeId "${typeId}"`);
  }
  return record;
}

export function getAnimalType(content: Content, typeId: TypeId): AnimalType {
  const animalType = content.types.find(({ id }) => id === typeId);
  return requireRecord(animalType, 'animal type', typeId);
}

export function getSuggestionMap(content: Content, typeId: TypeId): TypeSuggestionMap {
  const suggestionMap = content.suggestions.find((candidate) => candidate.typeId === typeId);
  return requireRecord(suggestionMap, 'suggestion map', typeId);
}

export function findSubtype(content: Content, primaryTypeId: TypeId, secondaryTypeId: TypeId) {
  return content.subtypes.find(
    (subtype) =>
      subtype.primaryTypeId === primaryTypeId && subtype.secondaryTypeId === secondaryTypeId,
  );
}

export function getDefaultSubtype(content: Content, typeId: TypeId): Subtype {
  return requireRecord(findSubtype(content, typeId, typeId), 'default subtype', typeId);
}

export function findQualification(content: Content, qualificationId: string | null) {
  return content.qualifications.find(({ id }) => id === qualificationId);
}

export function listSuggestedIds(content: Content, typeId: TypeId): string[] {
  const { topIds, runnerUpIds, surpriseIds } = getSuggestionMap(content, typeId);
  return [...new Set([...topIds, ...runnerUpIds, ...surpriseIds])];
}

export function listMatchingTypes(content: Content, qualificationId: string): AnimalType[] {
  return content.types.filter(({ id }) => listSuggestedIds(content, id).includes(qualificationId));
}

export function isOpenToBeginners({ entry, isPaused, minimumAge }: Qualification): boolean {
  return entry !== 'restricted' && !isPaused && (minimumAge ?? 0) < EXCLUDED_MINIMUM_AGE;
}
