import { buildRecords } from '../dev/sampleRecords';
import { HISTORY_PAGE_SIZE } from '../features/history/historyStore';
import { formatDateTime } from '../lib/formats';
import { COMMON_TEXT } from '../lib/text/common';
import { HISTORY_TEXT } from '../lib/text/history';
import {
  getButton,
  getHistoryRows,
  getRowDeleteButtons,
  openTab,
  swipeRowWithMouse,
  waitForPressUnlock,
} from '../scripts/browser/appDriver';
import { expect, test } from './support/fixtures';
import { buildQuickSession, quickRecord, thoroughRecord } from './support/quizzes';
import {
  expectHistoryRows,
  expectHome,
  expectResult,
  getHeading,
  getResumeBanner,
  getSheet,
} from './support/screens';
import { scrollToListItem } from './support/scrolling';
import {
  openWithStorage,
  readStorageEntries,
  readStoredResults,
  readStoredSession,
} from './support/storage';

test.describe('with two results', () => {
  const records = [thoroughRecord, quickRecord];

  test.beforeEach(({ page }) => openWithStorage(page, '/history', { records }));

  test('opening a result writes nothing', async ({ page }) => {
    const initialEntries = await readStorageEntries(page);

    await getHistoryRows(page).last().click();
    await expectResult(page, quickRecord.result);
    await getButton(page, COMMON_TEXT.close).click();

    await expectHistoryRows(page, records);
    expect(await readStorageEntries(page)).toEqual(initialEntries);
  });

  test('a mouse swipe reveals Delete and does not open the row', async ({ page }) => {
    await swipeRowWithMouse(page, 0);
    await waitForPressUnlock(page);

    await expect(getButton(page, HISTORY_TEXT.delete)).toBeVisible();
    await expect(page).toHaveURL('/history');
  });

  test('the button behind a swiped row deletes that result', async ({ page }) => {
    await swipeRowWithMouse(page, 1);

    await getButton(page, HISTORY_TEXT.delete).click();
    await getButton(page, HISTORY_TEXT.confirmDelete).click();

    await expectHistoryRows(page, [thoroughRecord]);
  });

  test('the visible button of a row deletes that result', async ({ page }) => {
    await getRowDeleteButtons(page).first().click();
    await getButton(page, HISTORY_TEXT.confirmDelete).click();

    await expectHistoryRows(page, [quickRecord]);
    expect(await readStoredResults(page)).toEqual([quickRecord.result]);
  });

  test('cancelling a delete keeps the result', async ({ page }) => {
    await getRowDeleteButtons(page).first().click();
    await getButton(page, COMMON_TEXT.cancel).click();

    await expect(getSheet(page, HISTORY_TEXT.deleteTitle)).toBeHidden();
    await page.reload();
    await expectHistoryRows(page, records);
  });

  test('cancelling Clear all keeps the results', async ({ page }) => {
    await getButton(page, HISTORY_TEXT.clearAll).click();
    await getButton(page, COMMON_TEXT.cancel).click();

    await expect(getSheet(page, HISTORY_TEXT.clearAllConfirmation.title)).toBeHidden();
    await page.reload();
    await expectHistoryRows(page, records);
  });
});

test('Clear all removes the results and the unfinished quiz', async ({ page }) => {
  await openWithStorage(page, '/', { records: buildRecords(2), session: buildQuickSession(3) });
  await expect(getResumeBanner(page)).toBeVisible();
  await openTab(page, 'History');

  await getButton(page, HISTORY_TEXT.clearAll).click();
  await getButton(page, HISTORY_TEXT.clearAllConfirmation.confirmLabel).click();

  await expect(getHeading(page, HISTORY_TEXT.empty.title)).toBeVisible();
  await getButton(page, HISTORY_TEXT.startDiagnosis).click();
  await expectHome(page);
  await expect(getResumeBanner(page)).toBeHidden();
  expect(await readStoredResults(page)).toEqual([]);
  expect(await readStoredSession(page)).toBeNull();
});

test('a history of several pages scrolls to its oldest result', async ({ page }) => {
  const records = buildRecords(5 * HISTORY_PAGE_SIZE + 1);
  const oldestDateTime = formatDateTime(records.at(-1).result.createdAt);
  await openWithStorage(page, '/history', { records });

  await scrollToListItem(getHistoryRows(page).filter({ hasText: oldestDateTime }));

  await expect(getHistoryRows(page).last()).toContainText(oldestDateTime);
  await expect(getHistoryRows(page).last()).toBeInViewport();
});
