import { SESSIONS_KEY } from '../../features/records/storageKeys';
import { COMMON_TEXT } from '../../lib/text/common';
import { HISTORY_TEXT } from '../../lib/text/history';
import { RECOVERY_TEXT } from '../../lib/text/recovery';
import {
  answerQuestions,
  getButton,
  getRowDeleteButtons,
  restartWithStorage,
  startQuiz,
  waitForSwipeableRow,
} from '../../scripts/browser/appDriver';
import { expect, test } from '../support/fixtures';
import { activateWithKeyboard } from '../support/keyboard';
import { buildQuickSession, openNewResult, quickRecord, resumeQuickQuiz } from '../support/quizzes';
import {
  expectQuestion,
  getHeading,
  getQuestionHeading,
  getResultHeading,
  getSuggestionCard,
} from '../support/screens';
import { openStoredResult, openWithStorage } from '../support/storage';

/** Each function opens the screen of a sheet and returns the button that opens the sheet. */
const SHEET_SETUPS = {
  async quit(page) {
    await resumeQuickQuiz(page, 0);
    return page.getByRole('main').getByRole('button', { name: COMMON_TEXT.close });
  },
  async restart(page) {
    await openWithStorage(page, '/', { session: buildQuickSession(1) });
    return getButton(page, new RegExp(COMMON_TEXT.modeNames.thorough));
  },
  async delete(page) {
    await openWithStorage(page, '/history', { records: [quickRecord] });
    await waitForSwipeableRow(page, 0);
    return getRowDeleteButtons(page);
  },
  async clearAll(page) {
    await openWithStorage(page, '/history', { records: [quickRecord] });
    return getButton(page, HISTORY_TEXT.clearAll);
  },
  async reset(page) {
    await page.goto('/');
    await restartWithStorage(page, { [SESSIONS_KEY]: 'not JSON' });
    return getButton(page, RECOVERY_TEXT.reset);
  },
};

function getFocusedSheetButton(page) {
  return page.getByRole('dialog').locator('button:focus');
}

for (const [sheetName, setUpScreen] of Object.entries(SHEET_SETUPS)) {
  test(`the ${sheetName} sheet takes focus and gives it back on Escape`, async ({ page }) => {
    const openButton = await setUpScreen(page);
    await activateWithKeyboard(openButton);
    await expect(getFocusedSheetButton(page)).toBeVisible();

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(openButton).toBeFocused();
  });
}

test('a sheet gives focus back on Cancel', async ({ page }) => {
  const openButton = await SHEET_SETUPS.delete(page);
  await activateWithKeyboard(openButton);

  await activateWithKeyboard(getButton(page, COMMON_TEXT.cancel));

  await expect(openButton).toBeFocused();
});

for (const key of ['Tab', 'Shift+Tab']) {
  test(`${key} keeps focus inside a sheet`, async ({ page }) => {
    await activateWithKeyboard(await SHEET_SETUPS.delete(page));
    await expect(getFocusedSheetButton(page)).toBeVisible();
    const buttonCount = await page.getByRole('dialog').getByRole('button').count();

    for (let pressCount = 0; pressCount <= buttonCount; pressCount += 1) {
      await page.keyboard.press(key);
      await expect(getFocusedSheetButton(page)).toBeVisible();
    }
  });
}

test('each new question takes focus', async ({ page }) => {
  await page.goto('/');
  await startQuiz(page, 'quick');

  for (const [index, answer] of quickRecord.session.answers.entries()) {
    await expectQuestion(page, 'quick', index + 1);
    await expect(getQuestionHeading(page)).toBeFocused();
    await answerQuestions(page, 'quick', [answer]);
  }
});

test('the result takes focus', async ({ page }) => {
  await openNewResult(page);

  await expect(getResultHeading(page)).toBeFocused();
});

test('a detail takes focus', async ({ page }) => {
  await openStoredResult(page, quickRecord);

  await getSuggestionCard(page, 'top').click();

  await expect(getHeading(page, quickRecord.result.snapshot.suggestions.top.name)).toBeFocused();
});
