import { expect, type Locator, type Page } from '@playwright/test';

import { SCHEMA_VERSION_KEY } from '../../features/records/storageKeys';
import { ABOUT_TEXT } from '../../lib/text/about';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import { COMMON_TEXT } from '../../lib/text/common';
import { HISTORY_TEXT } from '../../lib/text/history';
import { QUALIFICATION_TEXT } from '../../lib/text/qualification';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import { RECOVERY_TEXT } from '../../lib/text/recovery';
import { RESULT_TEXT } from '../../lib/text/result';
import { SHARING_TEXT } from '../../lib/text/sharing';
import {
  answerQuestions,
  getButton,
  getRowDeleteButtons,
  openTab,
  startQuiz,
} from '../../scripts/browser/appDriver';
import { quickRecord, thoroughRecord } from './quizzes';
import {
  getHeading,
  getQualificationCards,
  getQuestionHeading,
  getResumeBanner,
  getScreenText,
  getSheet,
  getSuggestionCard,
} from './screens';
import { readSharedTexts } from './shareSheet';

/** Waits for `landmark`, an element that identifies a screen or sheet, then inspects the page. */
type Checkpoint = (landmark: Locator) => Promise<void>;

async function visitQuickQuiz(page: Page, inspectAt: Checkpoint) {
  await startQuiz(page, 'thorough');
  await inspectAt(getQuestionHeading(page));
  await getButton(page, COMMON_TEXT.close).click();
  await inspectAt(getSheet(page, QUIZ_TEXT.quit.title));
  await getButton(page, QUIZ_TEXT.quit.confirmLabel).click();
  await inspectAt(getResumeBanner(page));
  await startQuiz(page, 'quick');
  await inspectAt(getSheet(page, QUIZ_TEXT.restart.title));
  await getButton(page, QUIZ_TEXT.restart.confirmLabel).click();
  await answerQuestions(page, 'quick', quickRecord.session.answers);
  await inspectAt(getButton(page, RESULT_TEXT.home));
  await getSuggestionCard(page, 'top').click();
  await inspectAt(getHeading(page, QUALIFICATION_TEXT.suitsTitle));
  await getButton(page, COMMON_TEXT.back).click();
  await getButton(page, RESULT_TEXT.home).click();
}

async function visitThoroughQuiz(page: Page, inspectAt: Checkpoint) {
  await startQuiz(page, 'thorough');
  await answerQuestions(page, 'thorough', thoroughRecord.session.answers);
  await getButton(page, RESULT_TEXT.showRanking).click();
  await inspectAt(getButton(page, RESULT_TEXT.hideRanking));
  await getButton(page, SHARING_TEXT.share).click();
  await expect.poll(() => readSharedTexts(page)).toHaveLength(1);
  await getButton(page, RESULT_TEXT.home).click();
}

async function visitEmptyHistory(page: Page, inspectAt: Checkpoint) {
  await openTab(page, 'History');
  await inspectAt(getHeading(page, HISTORY_TEXT.empty.title));
  await getButton(page, HISTORY_TEXT.startDiagnosis).click();
}

async function visitHistory(page: Page, inspectAt: Checkpoint) {
  await openTab(page, 'History');
  await getRowDeleteButtons(page).first().click();
  await inspectAt(getSheet(page, HISTORY_TEXT.deleteTitle));
  await getButton(page, COMMON_TEXT.cancel).click();
  await getButton(page, HISTORY_TEXT.clearAll).click();
  await inspectAt(getSheet(page, HISTORY_TEXT.clearAllConfirmation.title));
  await getButton(page, COMMON_TEXT.cancel).click();
}

async function visitCatalogue(page: Page, inspectAt: Checkpoint) {
  await openTab(page, 'Catalogue');
  await inspectAt(getQualificationCards(page).first());
  await page.getByRole('searchbox').fill('魔法使い');
  await inspectAt(getHeading(page, CATALOGUE_TEXT.empty.title));
}

async function visitAbout(page: Page, inspectAt: Checkpoint) {
  await getButton(page, COMMON_TEXT.about).click();
  await inspectAt(getHeading(page, ABOUT_TEXT.animalsTitle));
  await getScreenText(page, ABOUT_TEXT.licensesSummary).click();
  await inspectAt(getScreenText(page, ABOUT_TEXT.licensesIntroduction));
  await getButton(page, COMMON_TEXT.back).click();
  await expect(getHeading(page, COMMON_TEXT.about)).toBeVisible();
  await getButton(page, COMMON_TEXT.back).click();
}

async function visitStorageError(page: Page, inspectAt: Checkpoint) {
  await page.evaluate((key) => localStorage.setItem(key, '999'), SCHEMA_VERSION_KEY);
  await openTab(page, 'History');
  await getButton(page, RECOVERY_TEXT.reset).click();
  await inspectAt(getSheet(page, RECOVERY_TEXT.resetConfirmation.title));
}

/** From a fresh Home, finishes both quizzes, shares, and calls `inspectPage` on each screen and sheet. */
export async function visitEveryScreen(page: Page, inspectPage?: () => Promise<void>) {
  async function inspectAt(landmark: Locator) {
    await expect(landmark).toBeVisible();
    await inspectPage?.();
  }

  await visitEmptyHistory(page, inspectAt);
  await visitQuickQuiz(page, inspectAt);
  await visitThoroughQuiz(page, inspectAt);
  await visitHistory(page, inspectAt);
  await visitCatalogue(page, inspectAt);
  await visitAbout(page, inspectAt);
  await visitStorageError(page, inspectAt);
}
