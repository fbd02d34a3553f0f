import { shippedContent } from '../../dev/sampleRecords';
import { getAnsweredOptionIds, selectOptions, selectQuestions } from '../../features/diagnosis';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import { COMMON_TEXT } from '../../lib/text/common';
import { HISTORY_TEXT } from '../../lib/text/history';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import {
  getButton,
  getTab,
  getRowDeleteButtons,
  getTag,
  openTab,
  waitForSwipeableRow,
} from '../../scripts/browser/appDriver';
import { expect, test } from '../support/fixtures';
import { activateWithKeyboard, tabTo } from '../support/keyboard';
import { quickRecord, thoroughRecord } from '../support/quizzes';
import {
  expectHistoryRows,
  expectResult,
  getHeading,
  getQualificationCards,
  getRadio,
} from '../support/screens';
import { openWithStorage } from '../support/storage';

test('a whole quiz works by keyboard', async ({ page }) => {
  await page.goto('/');

  await activateWithKeyboard(getButton(page, new RegExp(COMMON_TEXT.modeNames.quick)));
  for (const question of selectQuestions(shippedContent.questions, 'quick')) {
    const optionIds = getAnsweredOptionIds(question, quickRecord.session.answers);
    const options = selectOptions(question, optionIds);
    if (question.kind === 'binary') {
      await activateWithKeyboard(getButton(page, options[0].label));
    } else {
      for (const { label } of options) await activateWithKeyboard(getTag(page, label), 'Space');
      await activateWithKeyboard(getButton(page, QUIZ_TEXT.next));
    }
  }

  await expectResult(page, quickRecord.result);
});

test('the catalogue works by keyboard', async ({ page }) => {
  await page.goto('/');

  await activateWithKeyboard(getTab(page, 'Catalogue'));
  await tabTo(page.getByRole('searchbox'));
  await page.keyboard.type('日商簿記');
  await activateWithKeyboard(getRadio(page, CATALOGUE_TEXT.categories.finance), 'Space');
  await activateWithKeyboard(getRadio(page, CATALOGUE_TEXT.sortOrders.hardestFirst), 'Space');
  await activateWithKeyboard(getQualificationCards(page).first());

  await expect(getHeading(page, '日商簿記2級')).toBeVisible();
  await activateWithKeyboard(getButton(page, COMMON_TEXT.back));
  await expect(getRadio(page, CATALOGUE_TEXT.categories.finance)).toBeChecked();
});

test('deleting a result works by keyboard', async ({ page }) => {
  await openWithStorage(page, '/', { records: [thoroughRecord, quickRecord] });

  await activateWithKeyboard(getTab(page, 'History'));
  await waitForSwipeableRow(page, 0);
  await activateWithKeyboard(getRowDeleteButtons(page).first());
  await activateWithKeyboard(getButton(page, HISTORY_TEXT.confirmDelete));

  await expectHistoryRows(page, [quickRecord]);
});

test('Tab skips the controls of an inactive tab screen', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'History');
  await expect(getHeading(page, HISTORY_TEXT.empty.title)).toBeVisible();
  const controlCount = await page.locator('a, button').count();

  for (let pressCount = 0; pressCount < controlCount; pressCount += 1) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});
