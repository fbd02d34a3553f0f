/** The browser's Back and Forward buttons. */
import { ABOUT_TEXT } from '../lib/text/about';
import { COMMON_TEXT } from '../lib/text/common';
import { HISTORY_TEXT } from '../lib/text/history';
import { QUALIFICATION_TEXT } from '../lib/text/qualification';
import { QUIZ_TEXT } from '../lib/text/quiz';
import { RESULT_TEXT } from '../lib/text/result';
import {
  answerQuestions,
  getButton,
  getHistoryRows,
  getRowDeleteButtons,
  openTab,
} from '../scripts/browser/appDriver';
import { expect, test } from './support/fixtures';
import { buildQuickSession, openNewResult, quickRecord, resumeQuickQuiz } from './support/quizzes';
import {
  expectHistoryRows,
  expectHome,
  expectQuestion,
  expectResult,
  getHeading,
  getQualificationCards,
  getResumeBanner,
  getScreenText,
  getSheet,
  getSuggestionCard,
} from './support/screens';
import { openWithStorage, readStoredResults, readStoredSession } from './support/storage';

/** The quiz prevents its removal, and the navigator then restores the history entry. */
async function goBackInQuiz(page) {
  await expect(page).toHaveURL('/quiz');
  await page.goBack();
  await expect(page).toHaveURL('/quiz');
}

async function quitQuiz(page) {
  await getButton(page, COMMON_TEXT.close).click();
  await getButton(page, QUIZ_TEXT.quit.confirmLabel).click();
  await expect(page).toHaveURL('/');
}

test.describe('Back in a quiz', () => {
  test('goes to the previous question, several times in a row', async ({ page }) => {
    await resumeQuickQuiz(page, 4);

    for (const position of [4, 3, 2, 1]) {
      await goBackInQuiz(page);
      await expectQuestion(page, 'quick', position);
    }
  });

  test('keeps later answers when an earlier one is given again', async ({ page }) => {
    const { answers } = buildQuickSession(4);
    const selectedOption = getButton(page, new RegExp(QUIZ_TEXT.formatSelectedOption('.+')));
    await resumeQuickQuiz(page, 4);
    await goBackInQuiz(page);
    await goBackInQuiz(page);
    await expectQuestion(page, 'quick', 3);

    await selectedOption.click();

    await expectQuestion(page, 'quick', 4);
    await expect(selectedOption).toBeVisible();
    expect(await readStoredSession(page)).toMatchObject({ answers });
  });

  test('asks to quit on the first question', async ({ page }) => {
    await resumeQuickQuiz(page, 0);

    await goBackInQuiz(page);

    await expect(getSheet(page, QUIZ_TEXT.quit.title)).toBeVisible();
    await getButton(page, QUIZ_TEXT.quit.confirmLabel).click();
    await expect(getResumeBanner(page)).toBeVisible();
  });

  test('closes the quit sheet and stays in the quiz', async ({ page }) => {
    await resumeQuickQuiz(page, 0);
    await goBackInQuiz(page);
    await expect(getSheet(page, QUIZ_TEXT.quit.title)).toBeVisible();

    await goBackInQuiz(page);

    await expect(getSheet(page, QUIZ_TEXT.quit.title)).toBeHidden();
    await expectQuestion(page, 'quick', 1);
  });

  test('goes to the previous question after a reload and a resume', async ({ page }) => {
    await resumeQuickQuiz(page, 3);
    await expect(page).toHaveURL('/quiz');
    await page.reload();
    await getResumeBanner(page).click();

    await goBackInQuiz(page);

    await expectQuestion(page, 'quick', 3);
  });
});

test.describe('Back closes', () => {
  test('a detail opened from a result', async ({ page }) => {
    await openNewResult(page);
    await getSuggestionCard(page, 'top').click();
    await expect(getHeading(page, QUALIFICATION_TEXT.suitsTitle)).toBeVisible();

    await page.goBack();

    await expectResult(page, quickRecord.result);
  });

  test('a detail opened from the catalogue', async ({ page }) => {
    await page.goto('/catalogue');
    await getQualificationCards(page).first().click();
    await expect(getHeading(page, QUALIFICATION_TEXT.suitsTitle)).toBeVisible();

    await page.goBack();

    await expect(page.getByRole('searchbox')).toBeVisible();
  });

  test('a result opened from History', async ({ page }) => {
    await openWithStorage(page, '/history', { records: [quickRecord] });
    await getHistoryRows(page).click();
    await expectResult(page, quickRecord.result);

    await page.goBack();

    await expectHistoryRows(page, [quickRecord]);
  });

  test('the licences and then About', async ({ page }) => {
    await page.goto('/');
    await getButton(page, COMMON_TEXT.about).click();
    await getScreenText(page, ABOUT_TEXT.licensesSummary).click();
    await expect(getHeading(page, ABOUT_TEXT.licenses)).toBeVisible();

    await page.goBack();
    await expect(getHeading(page, COMMON_TEXT.about)).toBeVisible();
    await page.goBack();

    await expectHome(page);
  });

  test('the delete sheet of History', async ({ page }) => {
    await openWithStorage(page, '/', { records: [quickRecord] });
    await openTab(page, 'History');
    await getRowDeleteButtons(page).click();
    await expect(getSheet(page, HISTORY_TEXT.deleteTitle)).toBeVisible();

    await page.goBack();

    await expect(getSheet(page, HISTORY_TEXT.deleteTitle)).toBeHidden();
  });
});

test.describe('after finishing a quiz', () => {
  test.beforeEach(({ page }) => openNewResult(page));

  test('Back opens Home with nothing to resume', async ({ page }) => {
    await page.goBack();

    await expectHome(page);
    await expect(getResumeBanner(page)).toBeHidden();
  });

  test('Back then Forward reopens the only result', async ({ page }) => {
    await page.goBack();
    await expectHome(page);

    await page.goForward();

    await expectResult(page, quickRecord.result);
    expect(await readStoredResults(page)).toHaveLength(1);
  });

  test('Home then Forward reopens the only result', async ({ page }) => {
    await getButton(page, RESULT_TEXT.home).click();
    await expect(page).toHaveURL('/');

    await page.goForward();

    await expectResult(page, quickRecord.result);
    expect(await readStoredResults(page)).toHaveLength(1);
  });

  test('Retake then Back asks to quit and saves no result', async ({ page }) => {
    await getButton(page, RESULT_TEXT.retake).click();

    await goBackInQuiz(page);

    await expect(getSheet(page, QUIZ_TEXT.quit.title)).toBeVisible();
    expect(await readStoredResults(page)).toHaveLength(1);
  });

  test('Retake, quit and Forward reopen the new quiz', async ({ page }) => {
    await getButton(page, RESULT_TEXT.retake).click();
    await expectQuestion(page, 'quick', 1);
    await quitQuiz(page);

    await page.goForward();

    await expectQuestion(page, 'quick', 1);
    expect(await readStoredResults(page)).toHaveLength(1);
  });
});

test('Forward after quitting reopens a quiz that ends in one result', async ({ page }) => {
  await resumeQuickQuiz(page, 7);
  await quitQuiz(page);

  await page.goForward();
  await answerQuestions(page, 'quick', quickRecord.session.answers.slice(7));

  await expectResult(page, quickRecord.result);
  expect(await readStoredResults(page)).toHaveLength(1);
});
