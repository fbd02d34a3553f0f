/** The specification's acceptance checks, under its numbers and names. */
import { shippedContent } from '../dev/sampleRecords';
import { findQualification, getAnimalType } from '../features/content';
import { selectQuestions, SUGGESTION_SLOTS } from '../features/diagnosis';
import { STORE_LINK } from '../features/sharing/storeLink';
import { formatCostRange, formatMonthRange } from '../lib/formats';
import { HISTORY_TEXT } from '../lib/text/history';
import { QUALIFICATION_TEXT } from '../lib/text/qualification';
import { QUIZ_TEXT } from '../lib/text/quiz';
import { RESULT_TEXT } from '../lib/text/result';
import { SHARING_TEXT } from '../lib/text/sharing';
import {
  answerQuestions,
  getButton,
  getHistoryRows,
  openTab,
  resumeQuiz,
  startQuiz,
  swipeRowWithTouch,
} from '../scripts/browser/appDriver';
import tieAnswers from '../test/fixtures/tie-answers.json';
import { expect } from './support/fixtures';
import { NO_REQUESTS, test } from './support/networkMonitor';
import { completeQuiz, quickRecord, resumeQuickQuiz, thoroughRecord } from './support/quizzes';
import {
  expectHistoryRows,
  expectHome,
  expectQuestion,
  getHeading,
  getResultHeading,
  getResumeBanner,
  getScreenText,
  getSuggestionCard,
} from './support/screens';
import { readSharedTexts, stubShareSheet } from './support/shareSheet';
import {
  openStoredResult,
  openWithStorage,
  readStoredResults,
  readStoredSession,
} from './support/storage';

test('1. First launch', async ({ page }) => {
  await page.goto('/');

  await openTab(page, 'History');

  await expect(getHeading(page, HISTORY_TEXT.empty.title)).toBeVisible();
  await expect(getButton(page, HISTORY_TEXT.startDiagnosis)).toBeVisible();
});

test('2. Quick diagnosis', async ({ page }) => {
  const { suggestions } = quickRecord.result.snapshot;
  await page.goto('/');

  await completeQuiz(page, quickRecord);

  await expect(getResultHeading(page)).toHaveCount(1);
  for (const slot of SUGGESTION_SLOTS) {
    await expect(getSuggestionCard(page, slot)).toContainText(suggestions[slot].name);
  }
  expect(new Set(SUGGESTION_SLOTS.map((slot) => suggestions[slot].name)).size).toBe(3);
  await expect(getScreenText(page, /\d+%/)).toBeHidden();
  await expect(getScreenText(page, RESULT_TEXT.subtype)).toBeHidden();
});

test('3. Thorough diagnosis', async ({ page }) => {
  const { fitPercent, snapshot } = thoroughRecord.result;
  await page.goto('/');

  await completeQuiz(page, thoroughRecord);

  await expect(getScreenText(page, /^(100|\d{1,2})%$/)).toHaveText(`${fitPercent}%`);
  await expect(getScreenText(page, snapshot.subtypeName)).toBeVisible();
  const chart = page.getByRole('img', { name: 'レーダーチャート' });
  await expect(chart.locator(':scope > svg line')).toHaveCount(12);
});

test('4. Tag limit', async ({ page }) => {
  const questions = selectQuestions(shippedContent.questions, 'quick');
  const tagQuestionIndex = questions.findIndex(({ kind }) => kind === 'tags');
  const chips = page.getByRole('checkbox');
  const nextButton = getButton(page, QUIZ_TEXT.next);
  await resumeQuickQuiz(page, tagQuestionIndex);
  await expect(nextButton).toBeDisabled();

  for (const chipIndex of [0, 1, 2]) {
    await chips.nth(chipIndex).check();
    await expect(nextButton).toBeEnabled();
  }
  await chips.nth(3).click();

  await expect(getScreenText(page, QUIZ_TEXT.formatTagLimitHint(3))).toBeVisible();
  await expect(chips.nth(3)).not.toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('5. Tie-break', async ({ page }) => {
  await page.goto('/');
  await startQuiz(page, 'quick');

  await answerQuestions(page, 'quick', tieAnswers);

  await expect(getResultHeading(page)).toContainText(getAnimalType(shippedContent, 'beaver').name);
  const [{ scores }] = await readStoredResults(page);
  const topScore = Math.max(...Object.values(scores));
  expect(scores).toMatchObject({ beaver: topScore, owl: topScore });
});

test('6. Resume', async ({ context, page }) => {
  const answers = thoroughRecord.session.answers.slice(0, 9);
  await page.goto('/');
  await startQuiz(page, 'thorough');
  await answerQuestions(page, 'thorough', answers);
  await expectQuestion(page, 'thorough', 10);

  await page.close();
  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');

  await expect(getResumeBanner(reopenedPage)).toContainText('10 / 24');
  await resumeQuiz(reopenedPage);
  await expectQuestion(reopenedPage, 'thorough', 10);
  expect(await readStoredSession(reopenedPage)).toMatchObject({ answers });
});

test('7. Detail', async ({ page }) => {
  const runnerUp = findQualification(shippedContent, quickRecord.result.runnerUpQualId);
  await openStoredResult(page, quickRecord);

  await getSuggestionCard(page, 'runnerUp').click();

  await expect(getHeading(page, runnerUp.name)).toBeVisible();
  const expectedTexts = [
    QUALIFICATION_TEXT.formatStars(runnerUp.difficulty, 5) +
      QUALIFICATION_TEXT.formatDifficulty(runnerUp.difficulty, 5),
    formatCostRange(runnerUp.costMinYen, runnerUp.costMaxYen) + QUALIFICATION_TEXT.cost,
    formatMonthRange(runnerUp.periodMinMonths, runnerUp.periodMaxMonths) +
      QUALIFICATION_TEXT.period,
    runnerUp.suitsText,
  ];
  for (const expectedText of expectedTexts) {
    await expect(getScreenText(page, expectedText)).toBeVisible();
  }
});

test('8. Share', async ({ page }) => {
  const { fitPercent, snapshot } = thoroughRecord.result;
  await stubShareSheet(page);
  await openStoredResult(page, thoroughRecord);

  await getButton(page, SHARING_TEXT.share).click();

  await expect.poll(() => readSharedTexts(page)).toHaveLength(1);
  const [sharedText] = await readSharedTexts(page);
  expect(sharedText).toContain(snapshot.typeName);
  for (const slot of SUGGESTION_SLOTS) {
    expect(sharedText).toContain(snapshot.suggestions[slot].name);
  }
  expect(sharedText).toContain(`${fitPercent}%`);
  expect(sharedText).toContain(STORE_LINK);
});

test('9. Offline', async ({ context, page }) => {
  await page.goto('/');
  await expectHome(page);
  await context.setOffline(true);

  await completeQuiz(page, quickRecord);

  await getButton(page, RESULT_TEXT.home).click();
  await openTab(page, 'History');
  await expect(getHistoryRows(page)).toContainText(quickRecord.result.snapshot.typeName);
});

test.describe(() => {
  test.use({ hasTouch: true });

  test('10. Delete', async ({ page }) => {
    await openWithStorage(page, '/history', { records: [thoroughRecord, quickRecord] });
    await expectHistoryRows(page, [thoroughRecord, quickRecord]);

    await swipeRowWithTouch(page, 0);
    await getButton(page, HISTORY_TEXT.delete).tap();
    await getButton(page, HISTORY_TEXT.confirmDelete).tap();

    await expectHistoryRows(page, [quickRecord]);
    await page.reload();
    await expectHistoryRows(page, [quickRecord]);
  });
});

test('11. No traffic', async ({ page, requestLog }) => {
  await completeQuiz(page, quickRecord);
  await getButton(page, SHARING_TEXT.share).click();

  await expect.poll(() => readSharedTexts(page)).toHaveLength(1);
  expect(requestLog).toEqual(NO_REQUESTS);
});
