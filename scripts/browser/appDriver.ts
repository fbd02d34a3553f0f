/** Operates the web build as a user does. Shared by the browser tests, screenshots and benchmark. */
import type { Locator, Page } from '@playwright/test';

import { shippedContent } from '../../dev/sampleRecords';
import {
  type Answer,
  getAnsweredOptionIds,
  type QuizMode,
  selectOptions,
  selectQuestions,
} from '../../features/diagnosis';
import { COMMON_TEXT } from '../../lib/text/common';
import { HISTORY_TEXT } from '../../lib/text/history';
import { HOME_TEXT } from '../../lib/text/home';
import { QUIZ_TEXT } from '../../lib/text/quiz';

const SWIPE_DISTANCE = 110;
const SWIPE_STEP_COUNT = 10;

/** A string `name` must equal the accessible name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTag(page: Page, label: string) {
  return page.getByRole('checkbox', { name: label, exact: true });
}

export function getTab(page: Page, tabName: keyof typeof COMMON_TEXT.tabs) {
  return page.getByRole('tab', { name: COMMON_TEXT.tabs[tabName] });
}

export function getModeCard(page: Page, mode: QuizMode) {
  return getButton(page, new RegExp(`問 ?${COMMON_TEXT.modeNames[mode]}`));
}

export async function openTab(page: Page, tabName: keyof typeof COMMON_TEXT.tabs) {
  await getTab(page, tabName).click();
}

export async function startQuiz(page: Page, mode: QuizMode) {
  await getModeCard(page, mode).click();
}

/** Gives `answers` in the order that `mode` asks them, starting at the question on screen. */
export async function answerQuestions(page: Page, mode: QuizMode, answers: readonly Answer[]) {
  for (const question of selectQuestions(shippedContent.questions, mode)) {
    const optionIds = getAnsweredOptionIds(question, answers);
    if (optionIds.length === 0) continue;
    for (const { label } of selectOptions(question, optionIds)) {
      await (question.kind === 'tags' ? getTag(page, label) : getButton(page, label)).click();
    }
    if (question.kind === 'tags') await getButton(page, QUIZ_TEXT.next).click();
  }
}

/** Writes `entries` to the storage of the open page and restarts the app. */
export async function restartWithStorage(page: Page, entries: Record<string, string>) {
  await page.evaluate((items) => {
    for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
  }, entries);
  await page.reload();
}

export async function resumeQuiz(page: Page) {
  await getButton(page, new RegExp(HOME_TEXT.resume)).click();
}

export function getHistoryRows(page: Page) {
  const { quick, thorough } = HISTORY_TEXT.modeBadges;
  return getButton(page, new RegExp(`(${quick}|${thorough})$`));
}

export function getRowDeleteButtons(page: Page) {
  return getButton(page, new RegExp(`を${HISTORY_TEXT.delete}$`));
}

/** Moves the mouse to the centre of `target`, once nothing covers it, and returns that point. */
export async function hoverCenter(target: Locator) {
  await target.hover();
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** A row is first painted without its swipe gesture, then mounted again with it. */
export async function waitForSwipeableRow(page: Page, rowIndex: number) {
  const swipeButtons = page.getByLabel(HISTORY_TEXT.delete, { exact: true });
  await swipeButtons.nth(rowIndex).waitFor({ state: 'attached' });
}

export async function swipeRowWithMouse(page: Page, rowIndex: number) {
  await waitForSwipeableRow(page, rowIndex);
  const { x, y } = await hoverCenter(getHistoryRows(page).nth(rowIndex));
  await page.mouse.down();
  await page.mouse.move(x - SWIPE_DISTANCE, y, { steps: SWIPE_STEP_COUNT });
  await page.mouse.up();
}

export async function swipeRowWithTouch(page: Page, rowIndex: number) {
  await waitForSwipeableRow(page, rowIndex);
  const { x, y } = await hoverCenter(getHistoryRows(page).nth(rowIndex));
  const client = await page.context().newCDPSession(page);
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const touchPoints = [{ x: x - (SWIPE_DISTANCE * step) / SWIPE_STEP_COUNT, y }];
    await client.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Waits until the press lock's overlay, an empty element that fills the viewport, is gone. */
export async function waitForPressUnlock(page: Page) {
  await page.waitForFunction(() => {
    const topElement = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    return topElement && (topElement.hasChildNodes() || topElement.clientHeight < innerHeight);
  });
}
