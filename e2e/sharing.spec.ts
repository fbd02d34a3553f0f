import { buildShareText } from '../features/sharing/buildShareText';
import { SHARING_TEXT } from '../lib/text/sharing';
import { getButton, getHistoryRows, waitForPressUnlock } from '../scripts/browser/appDriver';
import { expect, test } from './support/fixtures';
import { quickRecord } from './support/quizzes';
import { expectResult } from './support/screens';
import { readSharedTexts, stubShareSheet } from './support/shareSheet';
import { openStoredResult, openWithStorage } from './support/storage';
import { readToasts, recordToasts } from './support/toasts';

const expectedText = buildShareText(quickRecord.result);

test('the header button shares a result opened from History', async ({ page }) => {
  await stubShareSheet(page);
  await openWithStorage(page, '/history', { records: [quickRecord] });
  await getHistoryRows(page).click();

  await getButton(page, SHARING_TEXT.shareResult).click();

  await expect.poll(() => readSharedTexts(page)).toEqual([expectedText]);
});

test.describe('after a cancelled share', () => {
  test.beforeEach(async ({ page }) => {
    await stubShareSheet(page, 'cancelled');
    await recordToasts(page);
    await openStoredResult(page, quickRecord);
    await getButton(page, SHARING_TEXT.share).click();
    await expect.poll(() => readSharedTexts(page)).toHaveLength(1);
    await waitForPressUnlock(page);
  });

  test('no message shows', async ({ page }) => {
    await expectResult(page, quickRecord.result);
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await readToasts(page)).toEqual([]);
  });

  test('sharing works again', async ({ page }) => {
    await getButton(page, SHARING_TEXT.share).click();

    await expect.poll(() => readSharedTexts(page)).toEqual([expectedText, expectedText]);
  });
});

test('without navigator.share, Share copies the text and says so', async ({ context, page }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await recordToasts(page);
  await openStoredResult(page, quickRecord);

  await getButton(page, SHARING_TEXT.share).click();

  await expect.poll(() => readToasts(page)).toEqual([SHARING_TEXT.copied]);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(expectedText);
});
