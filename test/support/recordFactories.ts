import { createHash } from 'node:crypto';

import { parseContent, readBundledContent } from '../../features/content';
import {
  type Answer,
  getSelectionLimit,
  QUESTION_COUNTS,
  type QuizMode,
  selectQuestions,
} from '../../features/diagnosis';
import { createResult, type QuizSession, type Repository } from '../../features/records';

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
  return selectQuestions(shippedContent.questions, mode).map((question) => {
    const seededBytes = createHash('sha256').update(`${seed}/${question.id}`).digest();
    const optionCount = 1 + (seededBytes.readUInt8(0) % getSelectionLimit(question));
    const startIndex = seededBytes.readUInt8(1) % (question.options.length - optionCount + 1);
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

/** Builds the records of indexes 0 to `recordCount - 1`, newest first. */
export function buildRecords(recordCount: number, mode: QuizMode = 'quick') {
  return Array.from({ length: recordCount }, (_, index) => buildRecord({ index, mode })).reverse();
}

export async function saveRecords(
  repository: Repository,
  records: ReturnType<typeof buildRecords>,
) {
  for (const { result, session } of records) {
    await repository.saveResult(result, session);
  }
}
