import { randomInt, randomLcg } from 'd3-random';

import { parseContent, readBundledContent } from '../features/content';
import {
  type Answer,
  getSelectionLimit,
  QUESTION_COUNTS,
  type QuizMode,
  selectQuestions,
} from '../features/diagnosis';
import {
  createRepository,
  createResult,
  type QuizSession,
  type Repository,
} from '../features/records';
import { createMemoryStorage } from './memoryStorage';

const FIRST_TIMESTAMP_MS = Date.parse('2027-01-01T03:00:00.000Z');
const RECORD_INTERVAL_MS = 60_000;

interface RecordOptions {
  /** Determines the ids, the time and the answers. A higher index is newer. */
  index?: number;
  mode?: QuizMode;
}

export const shippedContent = parseContent(readBundledContent());

/** Returns an id with the length of a real UUID, so that measured sizes are realistic. */
function buildUuid(prefix: string, index: number) {
  return `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function buildAnswers(mode: QuizMode, seed: number): Answer[] {
  const createIntegerGenerator = randomInt.source(randomLcg(seed));
  return selectQuestions(shippedContent.questions, mode).map((question) => {
    const optionCount = 1 + createIntegerGenerator(getSelectionLimit(question))();
    const startIndex = createIntegerGenerator(question.options.length - optionCount + 1)();
    const options = question.options.slice(startIndex, startIndex + optionCount);
    return { questionId: question.id, optionIds: options.map(({ id }) => id) };
  });
}

/** Builds an in-progress session whose first `answerCount` shipped questions are answered. */
export function buildSession({
  index = 0,
  mode = 'quick',
  answerCount = 0,
}: RecordOptions & { answerCount?: number } = {}): QuizSession {
  return {
    id: buildUuid('aaaaaaaa', index),
    mode,
    status: 'inProgress',
    startedAt: new Date(FIRST_TIMESTAMP_MS + index * RECORD_INTERVAL_MS).toISOString(),
    currentIndex: Math.min(answerCount, QUESTION_COUNTS[mode] - 1),
    answers: buildAnswers(mode, index).slice(0, answerCount),
  };
}

/** Builds a result and its session: the completed form of `buildSession` for the same `index`. */
export function buildRecord({ index = 0, mode = 'quick' }: RecordOptions = {}) {
  const session: QuizSession = {
    ...buildSession({ index, mode, answerCount: QUESTION_COUNTS[mode] }),
    status: 'completed',
  };
  const resultId = buildUuid('bbbbbbbb', index);
  const result = createResult(shippedContent, session, resultId, new Date(session.startedAt));
  return { result, session };
}

export type SampleRecord = ReturnType<typeof buildRecord>;

/** Builds the records of indexes 0 to `recordCount - 1`, newest first. */
export function buildRecords(recordCount: number, mode: QuizMode = 'quick') {
  return Array.from({ length: recordCount }, (_, index) => buildRecord({ index, mode })).reverse();
}

export async function saveRecords(repository: Repository, records: SampleRecord[]) {
  for (const { result, session } of records) {
    await repository.saveResult(result, session);
  }
}

/** Returns the keys and values that the real repository stores for `records` and `inProgress`. */
export async function buildStorageEntries(records: SampleRecord[], inProgress?: QuizSession) {
  const storage = createMemoryStorage();
  const repository = createRepository(storage);
  await saveRecords(repository, records);
  if (inProgress) await repository.saveSession(inProgress);
  return storage.dumpEntries();
}
