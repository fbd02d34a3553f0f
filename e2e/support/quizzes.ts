import type { Page } from '@playwright/test';

import { buildRecord, buildSession, type SampleRecord } from '../../dev/sampleRecords';
import { QUESTION_COUNTS } from '../../features/diagnosis';
import { answerQuestions, resumeQuiz, startQuiz } from '../../scripts/browser/appDriver';
import { expectResult } from './screens';
import { openWithStorage } from './storage';

const QUICK_RECORD_INDEX = 500;

export const quickRecord = buildRecord({ index: QUICK_RECORD_INDEX });
export const thoroughRecord = buildRecord({ index: 2000, mode: 'thorough' });

/** Builds the session of `quickRecord` as it was after `answerCount` answers. */
export function buildQuickSession(answerCount: number) {
  return buildSession({ index: QUICK_RECORD_INDEX, answerCount });
}

export async function resumeQuickQuiz(page: Page, answerCount: number) {
  await openWithStorage(page, '/', { session: buildQuickSession(answerCount) });
  await resumeQuiz(page);
}

/** Starts at Home, gives every answer of `session` and ends on `result`. */
export async function completeQuiz(page: Page, { session, result }: SampleRecord) {
  await startQuiz(page, session.mode);
  await answerQuestions(page, session.mode, session.answers);
  await expectResult(page, result);
}

/** Reaches a newly saved result by answering only the last question of a stored session. */
export async function openNewResult(page: Page) {
  await resumeQuickQuiz(page, QUESTION_COUNTS.quick - 1);
  await answerQuestions(page, 'quick', quickRecord.session.answers.slice(-1));
  await expectResult(page, quickRecord.result);
}
