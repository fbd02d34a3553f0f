import * as v from 'valibot';

import { TYPE_IDS, typeIdSchema } from '../content';
import { MAX_TAG_COUNT, QUIZ_MODES, SUGGESTION_SLOTS } from '../diagnosis';

// These schemas define storage format 1 (docs/storage.md). A change needs a migration.

const idSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const nonNegativeIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const sessionSchema = v.object({
  id: idSchema,
  mode: v.picklist(QUIZ_MODES),
  status: v.picklist(['inProgress', 'completed', 'abandoned']),
  startedAt: timestampSchema,
  currentIndex: nonNegativeIntegerSchema,
  answers: v.array(
    v.object({
      questionId: idSchema,
      optionIds: v.pipe(v.array(idSchema), v.minLength(1), v.maxLength(MAX_TAG_COUNT)),
    }),
  ),
});

/** The text that a result showed, copied so that later content changes cannot alter it. */
const snapshotSchema = v.object({
  animal: v.string(),
  typeName: v.string(),
  description: v.string(),
  subtypeName: v.nullable(v.string()),
  tiedAnimals: v.array(v.string()),
  surpriseTrait: v.string(),
  reasons: v.array(v.object({ questionText: v.string(), optionLabels: v.array(v.string()) })),
  suggestions: v.object(
    v.entriesFromList(SUGGESTION_SLOTS, v.object({ name: v.string(), reason: v.string() })),
  ),
});

const resultSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  mode: v.picklist(QUIZ_MODES),
  createdAt: timestampSchema,
  typeId: typeIdSchema,
  subtypeId: v.nullable(idSchema),
  fitPercent: v.nullable(v.pipe(nonNegativeIntegerSchema, v.maxValue(100))),
  scores: v.object(v.entriesFromList(TYPE_IDS, nonNegativeIntegerSchema)),
  topQualId: idSchema,
  runnerUpQualId: idSchema,
  surpriseQualId: idSchema,
  snapshot: snapshotSchema,
});

export const storedSessionsSchema = v.object({
  inProgress: v.nullable(sessionSchema),
  abandoned: v.nullable(sessionSchema),
});

export const storedResultSchema = v.object({ result: resultSchema, session: sessionSchema });

export type QuizSession = v.InferOutput<typeof sessionSchema>;
export type Result = v.InferOutput<typeof resultSchema>;
export type StoredSessions = v.InferOutput<typeof storedSessionsSchema>;
