import * as v from 'valibot';

export const TYPE_IDS = [
  'beaver',
  'owl',
  'hawk',
  'dog',
  'elephant',
  'bee',
  'otter',
  'dolphin',
  'cat',
  'squirrel',
  'panda',
  'peacock',
] as const;

export const CATEGORIES = [
  'business',
  'finance',
  'care',
  'health',
  'food',
  'creative',
  'hobby',
  'language',
  'IT',
  'other',
] as const;

export const MAX_DIFFICULTY = 5;

function createIntegerSchema(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

const textSchema = v.pipe(v.string(), v.nonEmpty());
export const typeIdSchema = v.picklist(TYPE_IDS);

const animalTypeSchema = v.object({
  id: typeIdSchema,
  animal: textSchema,
  name: textSchema,
  description: textSchema,
  iconAsset: textSchema,
  order: createIntegerSchema(1, TYPE_IDS.length),
  strengths: v.array(textSchema),
  studyTip: textSchema,
  trait: textSchema,
});

const subtypeSchema = v.object({
  id: textSchema,
  primaryTypeId: typeIdSchema,
  secondaryTypeId: typeIdSchema,
  name: textSchema,
});

const optionSchema = v.object({
  id: textSchema,
  label: textSchema,
  weights: v.record(typeIdSchema, createIntegerSchema(0, 3)),
});

const questionSchema = v.pipe(
  v.object({
    id: textSchema,
    mode: v.picklist(['quick', 'thorough', 'both']),
    kind: v.picklist(['binary', 'tags']),
    text: textSchema,
    options: v.pipe(v.array(optionSchema), v.minLength(2)),
    orderIndex: createIntegerSchema(0),
  }),
  v.check(
    ({ kind, options }) => kind === 'tags' || options.length === 2,
    'A question with kind "binary" must have exactly 2 options',
  ),
);

const qualificationSchema = v.pipe(
  v.object({
    id: textSchema,
    category: v.picklist(CATEGORIES),
    name: textSchema,
    namePhrases: v.array(textSchema),
    formalName: textSchema,
    aliases: v.array(textSchema),
    reading: textSchema,
    organiser: textSchema,
    isNational: v.boolean(),
    entry: v.picklist(['open', 'course', 'restricted']),
    entryCondition: textSchema,
    minimumAge: v.nullable(createIntegerSchema(1)),
    isPaused: v.boolean(),
    steppingStoneId: v.nullable(textSchema),
    difficulty: createIntegerSchema(1, MAX_DIFFICULTY),
    costMinYen: createIntegerSchema(0),
    costMaxYen: createIntegerSchema(0),
    feeYear: v.nullable(createIntegerSchema(2000)),
    periodMinMonths: createIntegerSchema(1),
    periodMaxMonths: createIntegerSchema(1),
    suitsText: textSchema,
    overview: textSchema,
    firstStep: textSchema,
    notice: v.nullable(textSchema),
  }),
  v.check((item) => item.costMinYen <= item.costMaxYen, 'costMinYen exceeds costMaxYen'),
  v.check(
    (item) => item.periodMinMonths <= item.periodMaxMonths,
    'periodMinMonths exceeds periodMaxMonths',
  ),
  v.check((item) => item.namePhrases.join('') === item.name, 'namePhrases must join to name'),
);

const suggestionMapSchema = v.object({
  typeId: typeIdSchema,
  topIds: v.array(textSchema),
  runnerUpIds: v.array(textSchema),
  surpriseIds: v.array(textSchema),
  reasons: v.record(v.string(), textSchema),
});

export const contentFilesSchema = v.object({
  types: v.array(animalTypeSchema),
  subtypes: v.array(subtypeSchema),
  questions: v.array(questionSchema),
  qualifications: v.array(qualificationSchema),
  suggestions: v.array(suggestionMapSchema),
});

export type TypeId = (typeof TYPE_IDS)[number];
export type Category = (typeof CATEGORIES)[number];
export type AnimalType = v.InferOutput<typeof animalTypeSchema>;
export type Subtype = v.InferOutput<typeof subtypeSchema>;
export type Option = v.InferOutput<typeof optionSchema>;
export type Question = v.InferOutput<typeof questionSchema>;
export type Qualification = v.InferOutput<typeof qualificationSchema>;
export type TypeSuggestionMap = v.InferOutput<typeof suggestionMapSchema>;
export type Content = Readonly<v.InferOutput<typeof contentFilesSchema>>;
