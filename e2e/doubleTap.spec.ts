import { buildRecords, shippedContent } from '../dev/sampleRecords';
import { selectQuestions } from '../features/diagnosis';
import { COMMON_TEXT } from '../lib/text/common';
import { HISTORY_TEXT } from '../lib/text/history';
import { QUIZ_TEXT } from '../lib/text/quiz';
import { RESULT_TEXT } from '../lib/text/result';
import { SHARING_TEXT } from '../lib/text/sharing';
import {
  getButton,
  getRowDeleteButtons,
  hoverCenter,
  waitForPressUnlock,
} from '../scripts/browser/appDriver';
import { expect, test } from './support/fixtures';
import { quickRecord, resumeQuickQuiz, thoroughRecord } from './support/quizzes';
import {
  expectHistoryRows,
  expectHome,
  expectQuestion,
  expectResult,
  getScreenText,
  getSheet,
  getSuggestionCard,
} from './support/screens';
import { readSharedTexts, stubShareSheet } from './support/shareSheet';
import {
  openStoredResult,
  openWithStorage,
  readStoredResults,
  readStoredSession,
} from './support/storage';

/** Android's double-tap timeout: the longest interval that still counts as a double tap. */
const TAP_INTERVAL_MS = 300;
/** `pauseAt` rejects a time that has passed when the command arrives. */
const PAUSE_OFFSET_MS = 60_000;
/** The centre of the screen falls in the gap between the two columns of tags. */
const TAP_OFFSET_X = 16;

const questions = selectQuestions(shippedContent.questions, 'quick');

/** The page's clock is paused, so the interval between the taps does not depend on CPU speed. */
async function doubleTap(target, device) {
  const page = target.page();
  const center = await hoverCenter(target);
  const [x, y] = [center.x - TAP_OFFSET_X, center.y];
  const tapPoint = () => (device === 'touch' ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));

  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  await tapPoint();
  await page.clock.runFor(TAP_INTERVAL_MS);
  await tapPoint();
  await page.clock.resume();
  await waitForPressUnlock(page);
}

test.beforeEach(({ page }) => page.clock.install());

for (const device of ['mouse', 'touch']) {
  test.describe(`a ${device} double tap`, () => {
    test.use({ hasTouch: device === 'touch' });

    test('on an option answers one question', async ({ page }) => {
      const questionIndex = questions.findIndex(
        ({ kind }, index) => kind === 'binary' && questions[index + 1].kind === 'binary',
      );
      await resumeQuickQuiz(page, questionIndex);

      await doubleTap(getButton(page, questions[questionIndex].options[0].label), device);

      await expectQuestion(page, 'quick', questionIndex + 2);
      expect((await readStoredSession(page)).answers).toHaveLength(questionIndex + 1);
    });

    test('on an option selects no tag of the next question', async ({ page }) => {
      const questionIndex = questions.findIndex(({ kind }) => kind === 'tags') - 1;
      await resumeQuickQuiz(page, questionIndex);

      await doubleTap(getButton(page, questions[questionIndex].options[1].label), device);

      await expectQuestion(page, 'quick', questionIndex + 2);
      await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
    });

    test('on the last Next makes one result and stays on it', async ({ page }) => {
      await resumeQuickQuiz(page, questions.length);

      await doubleTap(getButton(page, QUIZ_TEXT.next), device);

      await expectResult(page, quickRecord.result);
      expect(await readStoredResults(page)).toHaveLength(1);
    });

    test('on a mode card does not answer the first question', async ({ page }) => {
      await page.goto('/');

      await doubleTap(getScreenText(page, COMMON_TEXT.modeNames.quick), device);

      await expectQuestion(page, 'quick', 1);
    });

    test('on Share opens one share sheet', async ({ page }) => {
      await stubShareSheet(page);
      await openStoredResult(page, thoroughRecord);

      await doubleTap(getButton(page, SHARING_TEXT.share), device);

      expect(await readSharedTexts(page)).toHaveLength(1);
    });

    test('on Back in a detail does not also close the result', async ({ page }) => {
      await openStoredResult(page, quickRecord);
      await getSuggestionCard(page, 'top').click();

      await doubleTap(getButton(page, COMMON_TEXT.back), device);

      await expectResult(page, quickRecord.result);
    });

    test('on Home in a result does not press the tab bar', async ({ page }) => {
      await openStoredResult(page, quickRecord);

      await doubleTap(getButton(page, RESULT_TEXT.home), device);

      await expectHome(page);
    });

    test('on Close does not dismiss the sheet that it opens', async ({ page }) => {
      await resumeQuickQuiz(page, 0);

      await doubleTap(getButton(page, COMMON_TEXT.close), device);

      await expect(getSheet(page, QUIZ_TEXT.quit.title)).toBeVisible();
    });

    test('on a confirmation does not open the row behind the sheet', async ({ page }) => {
      const records = buildRecords(10);
      await openWithStorage(page, '/history', { records });
      await getRowDeleteButtons(page).first().click();

      await doubleTap(getButton(page, HISTORY_TEXT.confirmDelete), device);

      await expectHistoryRows(page, records.slice(1));
    });
  });
}
