import type { Page } from '@playwright/test';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildStorageEntries, type SampleRecord } from '../../dev/sampleRecords';
import { createRepository, type QuizSession } from '../../features/records';
import { restartWithStorage } from '../../scripts/browser/appDriver';

export async function openWithStorage(
  page: Page,
  path: string,
  { records = [], session }: { records?: SampleRecord[]; session?: QuizSession },
) {
  await page.goto(path);
  await restartWithStorage(page, await buildStorageEntries(records, session));
}

export function openStoredResult(page: Page, record: SampleRecord) {
  return openWithStorage(page, `/result/${record.result.id}`, { records: [record] });
}

export function readStorageEntries(page: Page): Promise<Record<string, string>> {
  return page.evaluate(() => ({ ...localStorage }));
}

async function copyRepository(page: Page) {
  return createRepository(createMemoryStorage(await readStorageEntries(page)));
}

/** Returns the stored results, newest first. */
export async function readStoredResults(page: Page) {
  return (await copyRepository(page)).listResults();
}

/** Returns the stored in-progress session, or null. */
export async function readStoredSession(page: Page) {
  return (await copyRepository(page)).getInProgress();
}
