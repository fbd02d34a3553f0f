import { buildRecord } from '../dev/sampleRecords';
import { COMMON_TEXT } from '../lib/text/common';
import { QUIZ_TEXT } from '../lib/text/quiz';
import { RESULT_TEXT } from '../lib/text/result';
import {
  answerQuestions,
  getButton,
  getHistoryRows,
  openTab,
  resumeQuiz,
  startQuiz,
} from '../scripts/browser/appDriver';
import { expect, test } from './support/fixtures';
import { buildQuickSession, completeQuiz, openNewResult, quickRecord } from './support/quizzes';
import { expectHome, expectQuestion, expectResult, getSheet } from './support/screens';
import { openWithStorage, readStoredResults, readStoredSession } from './support/storage';
import { readToasts, recordToasts } from './support/toasts';

test.describe('starting over an unfinished quiz', () => {
  const session = buildQuickSession(3);

  test.beforeEach(({ page }) => openWithStorage(page, '/', { session, records: [buildRecord()] }));

  test('asks first and keeps the quiz on cancel', async ({ page }) => {
    await startQuiz(page, 'thorough');
    await expect(getSheet(page, QUIZ_TEXT.restart.title)).toBeVisible();

    await getButton(page, COMMON_TEXT.cancel).click();

    await resumeQuiz(page);
    await expectQuestion(page, 'quick', 4);
    expect(await readStoredSession(page)).toEqual(session);
  });

  test('replaces the quiz on confirmation', async ({ page }) => {
    await startQuiz(page, 'thorough');

    await getButton(page, QUIZ_TEXT.restart.confirmLabel).click();

    await expectQuestion(page, 'thorough', 1);
    await expect
      .poll(() => readStoredSession(page))
      .toMatchObject({ mode: 'thorough', answers: [] });
  });

  test('asks first from Retake too', async ({ page }) => {
    await openTab(page, 'History');
    await getHistoryRows(page).click();

    await getButton(page, RESULT_TEXT.retake).click();

    await expect(getSheet(page, QUIZ_TEXT.restart.title)).toBeVisible();
    expect(await readStoredSession(page)).toEqual(session);
  });
});

test.describe('the Saved toast', () => {
  test.beforeEach(({ page }) => recordToasts(page));

  test('shows for a new result', async ({ page }) => {
    await openNewResult(page);

    await expect.poll(() => readToasts(page)).toEqual([RESULT_TEXT.saved]);
  });

  test('does not show after a reload of the new result', async ({ page }) => {
    await openNewResult(page);

    await page.reload();

    await expectResult(page, quickRecord.result);
    expect(await readToasts(page)).toEqual([]);
  });

  test('does not show again after Back and Forward', async ({ page }) => {
    await openNewResult(page);
    await page.goBack();
    await expectHome(page);
    await expect(page.getByText(RESULT_TEXT.saved)).toBeHidden();

    await page.goForward();

    await expectResult(page, quickRecord.result);
    expect(await readToasts(page)).toEqual([RESULT_TEXT.saved]);
  });

  test('does not show for a result opened from History', async ({ page }) => {
    await openWithStorage(page, '/history', { records: [quickRecord] });

    await getHistoryRows(page).click();

    await expectResult(page, quickRecord.result);
    expect(await readToasts(page)).toEqual([]);
  });
});

test('Retake adds a result and leaves the earlier one unchanged', async ({ page }) => {
  const { session, result } = buildRecord();
  await openNewResult(page);
  const [earlierResult] = await readStoredResults(page);

  await getButton(page, RESULT_TEXT.retake).click();
  await answerQuestions(page, 'quick', session.answers);

  await expectResult(page, result);
  expect(await readStoredResults(page)).toMatchObject([{ scores: result.scores }, earlierResult]);
});

test('two tabs that each finish a quiz keep both results', async ({ context, page }) => {
  const { session, result } = buildRecord();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expectHome(secondPage);
  await page.bringToFront();
  await page.goto('/');
  await startQuiz(page, 'quick');
  await answerQuestions(page, 'quick', session.answers.slice(0, 4));

  await secondPage.bringToFront();
  await completeQuiz(secondPage, quickRecord);
  await page.bringToFront();
  await answerQuestions(page, 'quick', session.answers.slice(4));

  await getButton(page, RESULT_TEXT.home).click();
  await openTab(page, 'History');
  await expect(getHistoryRows(page)).toHaveCount(2);
  expect(await readStoredResults(page)).toMatchObject([
    { scores: result.scores },
    { scores: quickRecord.result.scores },
  ]);
});
