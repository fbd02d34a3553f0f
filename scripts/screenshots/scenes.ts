/** Every screen and state. The screenshots and the accessibility tests both run these lists. */
import type { Page } from '@playwright/test';

import { buildRecord, buildRecords, buildSession, shippedContent } from '../../dev/sampleRecords';
import { selectQuestions } from '../../features/diagnosis';
import { ABOUT_TEXT } from '../../lib/text/about';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import { COMMON_TEXT } from '../../lib/text/common';
import { HISTORY_TEXT } from '../../lib/text/history';
import { HOME_TEXT } from '../../lib/text/home';
import { QUALIFICATION_TEXT } from '../../lib/text/qualification';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import { RECOVERY_TEXT } from '../../lib/text/recovery';
import { RESULT_TEXT } from '../../lib/text/result';
import { getButton, openTab, resumeQuiz, startQuiz, swipeRowWithMouse } from '../browser/appDriver';
import type { Scene } from './scene';

const questions = selectQuestions(shippedContent.questions, 'thorough');
const tagQuestionIndex = questions.findIndex(({ kind }) => kind === 'tags');
const session = buildSession({ index: 100, mode: 'thorough', answerCount: tagQuestionIndex });
const quickRecord = buildRecord({ index: 50 });
const thoroughRecord = buildRecord({ index: 2000, mode: 'thorough' });
const records = [thoroughRecord, quickRecord, ...buildRecords(3, 'thorough')];
const { storageErrors } = RECOVERY_TEXT;

function createClickAction(buttonName: string | RegExp) {
  return (page: Page) => getButton(page, buttonName).first().click();
}

function createSearchAction(query: string) {
  return (page: Page) => page.getByRole('searchbox').fill(query);
}

async function selectFourTags(page: Page) {
  await resumeQuiz(page);
  for (const index of [1, 4, 7, 8]) await page.getByRole('checkbox').nth(index).click();
}

export const SCENES: Scene[] = [
  { name: 'home', expectedText: HOME_TEXT.tagline },
  { name: 'home-resume', session, expectedText: HOME_TEXT.resume },
  {
    name: 'home-restart-sheet',
    session,
    performActions: (page) => startQuiz(page, 'quick'),
    expectedText: QUIZ_TEXT.restart.title,
  },
  {
    name: 'question-binary',
    performActions: (page) => startQuiz(page, 'quick'),
    expectedText: QUIZ_TEXT.binaryHint,
  },
  {
    name: 'question-answered',
    session,
    async performActions(page) {
      await resumeQuiz(page);
      await getButton(page, COMMON_TEXT.back).click();
    },
    expectedText: QUIZ_TEXT.binaryHint,
  },
  { name: 'question-tags', session, performActions: resumeQuiz, expectedText: QUIZ_TEXT.next },
  {
    name: 'question-tag-limit',
    session,
    performActions: selectFourTags,
    expectedText: QUIZ_TEXT.formatTagLimitHint(3),
  },
  {
    name: 'question-quit-sheet',
    async performActions(page) {
      await startQuiz(page, 'quick');
      await getButton(page, COMMON_TEXT.close).click();
    },
    expectedText: QUIZ_TEXT.quit.title,
  },
  {
    name: 'result-quick',
    records,
    path: `/result/${quickRecord.result.id}`,
    expectedText: RESULT_TEXT.retake,
  },
  {
    name: 'result-thorough',
    records,
    path: `/result/${thoroughRecord.result.id}`,
    expectedText: RESULT_TEXT.retake,
  },
  {
    name: 'result-ranking',
    records,
    path: `/result/${thoroughRecord.result.id}`,
    performActions: createClickAction(RESULT_TEXT.showRanking),
    expectedText: RESULT_TEXT.hideRanking,
  },
  { name: 'result-not-found', path: '/result/unknown', expectedText: RESULT_TEXT.notFound.message },
  { name: 'detail', path: '/qualification/boki-2', expectedText: QUALIFICATION_TEXT.suitsTitle },
  {
    name: 'detail-longest-name',
    path: '/qualification/illustrator-creator-standard',
    expectedText: QUALIFICATION_TEXT.suitsTitle,
  },
  {
    name: 'detail-restricted',
    path: '/qualification/kaigo-fukushishi',
    expectedText: QUALIFICATION_TEXT.suitsTitle,
  },
  {
    name: 'detail-not-found',
    path: '/qualification/unknown',
    expectedText: QUALIFICATION_TEXT.notFound.message,
  },
  { name: 'history-empty', path: '/history', expectedText: HISTORY_TEXT.empty.title },
  { name: 'history', path: '/history', records, expectedText: HISTORY_TEXT.modeBadges.quick },
  {
    name: 'history-delete-sheet',
    path: '/history',
    records,
    performActions: createClickAction(/を削除$/),
    expectedText: HISTORY_TEXT.deleteTitle,
  },
  {
    name: 'history-clear-sheet',
    path: '/history',
    records,
    performActions: createClickAction(HISTORY_TEXT.clearAll),
    expectedText: HISTORY_TEXT.clearAllConfirmation.title,
  },
  {
    name: 'history-swiped',
    path: '/history',
    records,
    performActions: (page) => swipeRowWithMouse(page, 1),
    expectedText: HISTORY_TEXT.modeBadges.quick,
  },
  { name: 'catalogue', path: '/catalogue', expectedText: CATALOGUE_TEXT.allCategories },
  {
    name: 'catalogue-hardest',
    path: '/catalogue',
    performActions: (page) =>
      page.getByRole('radio', { name: CATALOGUE_TEXT.sortOrders.hardestFirst }).click(),
    expectedText: '★★★★★',
  },
  {
    name: 'catalogue-longest-names',
    path: '/catalogue',
    performActions: createSearchAction('スタンダード'),
    expectedText: 'Illustrator',
  },
  {
    name: 'catalogue-empty',
    path: '/catalogue',
    performActions: createSearchAction('魔法使い'),
    expectedText: CATALOGUE_TEXT.empty.title,
  },
  { name: 'about', path: '/about', expectedText: ABOUT_TEXT.licensesSummary },
  { name: 'licenses', path: '/licenses', expectedText: ABOUT_TEXT.licensesIntroduction },
  {
    name: 'loading',
    scenario: 'Slow storage',
    performActions: (page) => openTab(page, 'History'),
    expectedText: COMMON_TEXT.loading,
  },
  { name: 'error-read', scenario: 'Failing reads', expectedText: storageErrors.read.title },
  {
    name: 'error-write',
    scenario: 'Failing writes',
    performActions: (page) => startQuiz(page, 'quick'),
    expectedText: storageErrors.write.title,
  },
  {
    name: 'error-damaged',
    scenario: 'Damaged result',
    performActions: (page) => openTab(page, 'History'),
    expectedText: storageErrors.damaged.title,
  },
  {
    name: 'error-damaged-session',
    scenario: 'Damaged session',
    expectedText: RECOVERY_TEXT.discardSessions,
  },
  {
    name: 'error-version',
    scenario: 'Unknown schema version',
    expectedText: storageErrors.unknownVersion.title,
  },
  {
    name: 'error-migration',
    scenario: 'Failing migration',
    expectedText: storageErrors.migration.title,
  },
  {
    name: 'error-reset-sheet',
    scenario: 'Failing migration',
    performActions: createClickAction(RECOVERY_TEXT.reset),
    expectedText: RECOVERY_TEXT.resetConfirmation.title,
  },
  {
    name: 'error-content',
    scenario: 'Broken content',
    expectedText: RECOVERY_TEXT.contentError.message,
  },
  {
    name: 'error-content-catalogue',
    scenario: 'Broken content',
    performActions: (page) => openTab(page, 'Catalogue'),
    expectedText: RECOVERY_TEXT.contentError.message,
  },
  {
    name: 'error-render',
    scenario: 'Render error in History',
    performActions: (page) => openTab(page, 'History'),
    expectedText: RECOVERY_TEXT.renderError.message,
  },
];

export const QUESTION_SCENES: Scene[] = questions.map((question, index) => ({
  name: `each-question-${String(index + 1).padStart(2, '0')}`,
  session: buildSession({ mode: 'thorough', answerCount: index }),
  performActions: resumeQuiz,
  expectedText: question.text,
}));

const recordsByType = new Map(
  buildRecords(200, 'thorough').map((record) => [record.result.typeId, record]),
);

export const TYPE_SCENES: Scene[] = [...recordsByType].map(([typeId, record]) => ({
  name: `each-type-${typeId}`,
  records: [record],
  path: `/result/${record.result.id}`,
  expectedText: RESULT_TEXT.retake,
}));
