export { ContentProvider, useContent } from './contentContext';
export {
  findQualification,
  findSubtype,
  getAnimalType,
  getDefaultSubtype,
  getSuggestionMap,
  isOpenToBeginners,
  listMatchingTypes,
  listSuggestedIds,
} from './contentQueries';
export { CATEGORIES, MAX_DIFFICULTY, TYPE_IDS, typeIdSchema } from './contentSchemas';
export type {
  AnimalType,
  Category,
  Content,
  Option,
  Qualification,
  Question,
  Subtype,
  TypeId,
} from './contentSchemas';
export { parseContent } from './parseContent';
export { readBundledContent } from './readBundledContent';
