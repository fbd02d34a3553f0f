import { buildResultKey, SCHEMA_VERSION_KEY, SESSIONS_KEY } from '../features/records/storageKeys';
import { COMMON_TEXT } from '../lib/text/common';
import { HISTORY_TEXT } from '../lib/text/history';
import { RECOVERY_TEXT } from '../lib/text/recovery';
import { RESULT_TEXT } from '../lib/text/result';
import {
  answerQuestions,
  getButton,
  getRowDeleteButtons,
  openTab,
  restartWithStorage,
  resumeQuiz,
} from '../scripts/browser/appDriver';
import { expect, test } from './support/fixtures';
import { buildQuickSession, quickRecord, resumeQuickQuiz, thoroughRecord } from './support/quizzes';
import {
  expectHistoryRows,
  expectHome,
  expectQuestion,
  expectResult,
  getHeading,
  getResumeBanner,
  getSheet,
} from './support/screens';
import {
  openWithStorage,
  readStorageEntries,
  readStoredResults,
  readStoredSession,
} from './support/storage';
import { readToasts, recordToasts } from './support/toasts';

const FOREIGN_KEY = 'another-app/data';
const TRUNCATED_JSON = '{"result":';
const { answers } = quickRecord.session;

/** Grows the value of `FOREIGN_KEY` until the quota has no room for one more character. */
function fillStorageQuota(page) {
  return page.evaluate((key) => {
    let storedLength = 0;
    for (let increment = 2 ** 24; increment >= 1; increment /= 2) {
      try {
        localStorage.setItem(key, 'x'.repeat(storedLength + increment));
        storedLength += increment;
      } catch (error) {
        if (error.name !== 'QuotaExceededError') throw error;
      }
    }
  }, FOREIGN_KEY);
}

function freeStorageQuota(page) {
  return page.evaluate((key) => localStorage.removeItem(key), FOREIGN_KEY);
}

async function expectStorageError(page, kind) {
  await expect(getHeading(page, RECOVERY_TEXT.storageErrors[kind].title)).toBeVisible();
}

test.describe('when full storage refuses an answer', () => {
  test.beforeEach(async ({ page }) => {
    await openWithStorage(page, '/', { records: [thoroughRecord], session: buildQuickSession(2) });
    await resumeQuiz(page);
    await fillStorageQuota(page);
    await answerQuestions(page, 'quick', [answers[2]]);
    await expectStorageError(page, 'write');
  });

  test('a retry with free space saves that answer', async ({ page }) => {
    await freeStorageQuota(page);

    await getButton(page, RECOVERY_TEXT.retry).click();

    await expectQuestion(page, 'quick', 4);
    expect(await readStoredSession(page)).toMatchObject({ answers: answers.slice(0, 3) });
  });

  test('deleting a result in History and resuming saves that answer', async ({ page }) => {
    await getButton(page, RECOVERY_TEXT.openHistory).click();
    await getRowDeleteButtons(page).click();
    await getButton(page, HISTORY_TEXT.confirmDelete).click();
    await openTab(page, 'Home');
    await resumeQuiz(page);

    await expectQuestion(page, 'quick', 4);
    expect(await readStoredSession(page)).toMatchObject({ answers: answers.slice(0, 3) });
  });
});

test('a refused result is reported as saved only after a successful retry', async ({ page }) => {
  await recordToasts(page);
  await resumeQuickQuiz(page, answers.length - 1);
  await fillStorageQuota(page);
  await answerQuestions(page, 'quick', answers.slice(-1));
  await expectStorageError(page, 'write');
  expect(await readToasts(page)).toEqual([]);
  await freeStorageQuota(page);

  await getButton(page, RECOVERY_TEXT.retry).click();

  await expectResult(page, quickRecord.result);
  await expect.poll(() => readToasts(page)).toEqual([RESULT_TEXT.saved]);
  expect(await readStoredResults(page)).toHaveLength(1);
});

test('a retry at launch opens the data once it is readable', async ({ page }) => {
  await openWithStorage(page, '/', { session: buildQuickSession(2) });
  const { [SCHEMA_VERSION_KEY]: schemaVersion } = await readStorageEntries(page);
  await restartWithStorage(page, { [SCHEMA_VERSION_KEY]: '999' });
  await expectStorageError(page, 'unknownVersion');
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [SCHEMA_VERSION_KEY, schemaVersion],
  );

  await getButton(page, RECOVERY_TEXT.retry).click();

  await expect(getResumeBanner(page)).toBeVisible();
});

test('History can list the readable results beside a damaged one', async ({ page }) => {
  await openWithStorage(page, '/history', { records: [quickRecord] });
  await restartWithStorage(page, { [buildResultKey(thoroughRecord.result)]: TRUNCATED_JSON });
  await expectStorageError(page, 'damaged');

  await getButton(page, RECOVERY_TEXT.showReadableResults).click();

  await expectHistoryRows(page, [quickRecord]);
});

test.describe('resetting damaged data', () => {
  const addedEntries = { [SESSIONS_KEY]: TRUNCATED_JSON, [FOREIGN_KEY]: 'foreign value' };

  test.beforeEach(async ({ page }) => {
    await openWithStorage(page, '/', { records: [quickRecord] });
    await restartWithStorage(page, addedEntries);
    await getButton(page, RECOVERY_TEXT.reset).click();
  });

  test('asks first and deletes nothing on cancel', async ({ page }) => {
    await expect(getSheet(page, RECOVERY_TEXT.resetConfirmation.title)).toBeVisible();

    await getButton(page, COMMON_TEXT.cancel).click();

    await expectStorageError(page, 'damaged');
    expect(await readStorageEntries(page)).toMatchObject({
      ...addedEntries,
      [buildResultKey(quickRecord.result)]: expect.any(String),
    });
  });

  test('leaves only foreign keys on confirmation', async ({ page }) => {
    await getButton(page, RECOVERY_TEXT.resetConfirmation.confirmLabel).click();

    await expectHome(page);
    expect(await readStorageEntries(page)).toEqual({ [FOREIGN_KEY]: 'foreign value' });
  });
});
