import type { QuizSession, Result } from './recordSchemas';

interface ListResultsOptions {
  /** Maximum number of results. Defaults to all. */
  limit?: number;
  /** Pagination cursor: only results older than this one are listed. */
  olderThan?: Result;
  /** Omit damaged records instead of rejecting. They stay in storage. */
  skipDamaged?: boolean;
}

/** Calls run in the order that they were made. Every failure rejects with a `StorageError`. */
export interface Repository {
  getInProgress(): Promise<QuizSession | null>;
  /** Stores `session` as the one in progress and marks any other as abandoned. */
  saveSession(session: QuizSession): Promise<void>;
  /** Stores `result` and its completed `session` atomically. Idempotent. */
  saveResult(result: Result, session: QuizSession): Promise<void>;
  getResult(resultId: string): Promise<Result | null>;
  /** Newest first. */
  listResults(options?: ListResultsOptions): Promise<Result[]>;
  /** Deletes the result and its session. Does nothing for an unknown `resultId`. */
  deleteResult(resultId: string): Promise<void>;
  /** Removes the unfinished sessions without parsing them. Results stay. */
  discardSessions(): Promise<void>;
  /** Removes every key of the app without parsing it, so it also resets damaged storage. */
  clearAll(): Promise<void>;
}
