import {
  type AnimalType,
  type Content,
  type Option,
  type Qualification,
  type Question,
  type Subtype,
  TYPE_IDS,
  type TypeId,
} from '../../features/content';
import type { TypeSuggestionMap } from '../../features/content/contentSchemas';
import { type Answer, QUESTION_COUNTS, type Scores } from '../../features/diagnosis';

/** Creates a tag question with one option per entry of `optionWeights`. */
export function createQuestion(
  id: string,
  optionWeights: Option['weights'][],
  overrides: Partial<Question> = {},
): Question {
  const options = optionWeights.map((weights, index) => ({
    id: `option-${index}`,
    label: `Label ${index}`,
    weights,
  }));
  return { id, mode: 'both', kind: 'tags', text: id, options, orderIndex: 0, ...overrides };
}

/** Selects options of a question from `createQuestion` by their indexes. */
export function createAnswer(questionId: string, optionIndexes: number[]): Answer {
  return { questionId, optionIds: optionIndexes.map((index) => `option-${index}`) };
}

export function createScores(overrides: Partial<Scores> = {}): Scores {
  return Object.fromEntries(TYPE_IDS.map((typeId) => [typeId, overrides[typeId] ?? 0])) as Scores;
}

export function createAnimalTypes(): AnimalType[] {
  return TYPE_IDS.map((id, index) => ({
    id,
    animal: id,
    name: id,
    description: 'Description',
    iconAsset: `${id}.svg`,
    order: index + 1,
    strengths: ['Strength'],
    studyTip: 'Study tip',
    trait: 'Trait',
  }));
}

export function createSubtype(primaryTypeId: TypeId, secondaryTypeId: TypeId): Subtype {
  const id = `${primaryTypeId}-${secondaryTypeId}`;
  return { id, primaryTypeId, secondaryTypeId, name: id };
}

export function createQualification(
  id: string,
  overrides: Partial<Qualification> = {},
): Qualification {
  return {
    id,
    category: 'other',
    name: id,
    namePhrases: [id],
    formalName: id,
    aliases: [],
    reading: id,
    organiser: 'Organiser',
    isNational: false,
    entry: 'open',
    entryCondition: 'Entry condition',
    minimumAge: null,
    isPaused: false,
    steppingStoneId: null,
    difficulty: 1,
    costMinYen: 1000,
    costMaxYen: 2000,
    feeYear: null,
    periodMinMonths: 1,
    periodMaxMonths: 2,
    suitsText: `Suits text of ${id}`,
    overview: 'Overview',
    firstStep: 'First step',
    notice: null,
    ...overrides,
  };
}

/** By default a type lists `<typeId>-top`, `<typeId>-runner-up` and `<typeId>-surprise`. */
export function createSuggestionMaps(
  overrides: Partial<Record<TypeId, Partial<TypeSuggestionMap>>> = {},
): TypeSuggestionMap[] {
  return TYPE_IDS.map((typeId) => ({
    typeId,
    topIds: [`${typeId}-top`],
    runnerUpIds: [`${typeId}-runner-up`],
    surpriseIds: [`${typeId}-surprise`],
    reasons: {},
    ...overrides[typeId],
  }));
}

/** Without `overrides`, the content passes `validateContent`. */
export function createContent(overrides: Partial<Content> = {}): Content {
  const suggestions = createSuggestionMaps();
  return {
    types: createAnimalTypes(),
    subtypes: TYPE_IDS.flatMap((primaryTypeId) =>
      TYPE_IDS.map((secondaryTypeId) => createSubtype(primaryTypeId, secondaryTypeId)),
    ),
    questions: Array.from({ length: QUESTION_COUNTS.thorough }, (_, index) =>
      createQuestion(`question-${index}`, [{ beaver: 1 }, { owl: 1 }], {
        mode: index < QUESTION_COUNTS.quick ? 'both' : 'thorough',
        orderIndex: index,
      }),
    ),
    qualifications: suggestions
      .flatMap(({ topIds, runnerUpIds, surpriseIds }) => [
        ...topIds,
        ...runnerUpIds,
        ...surpriseIds,
      ])
      .map((id) => createQualification(id)),
    suggestions,
    ...overrides,
  };
}
