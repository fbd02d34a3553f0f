/** Locators and assertions that identify the screen on display. */
import { expect, type Page } from '@playwright/test';

import { type SampleRecord, shippedContent } from '../../dev/sampleRecords';
import { type QuizMode, selectQuestions } from '../../features/diagnosis';
import type { Result } from '../../features/records';
import { formatDateTime } from '../../lib/formats';
import { COMMON_TEXT } from '../../lib/text/common';
import { HOME_TEXT } from '../../lib/text/home';
import { RESULT_TEXT } from '../../lib/text/result';
import { getButton, getHistoryRows } from '../../scripts/browser/appDriver';

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** Matches only in the current screen. The screens behind it stay mounted. */
export function getScreenText(page: Page, text: string | RegExp) {
  return page.getByRole('main').getByText(text, { exact: true });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getSheet(page: Page, title: string) {
  return page.getByRole('dialog', { name: title });
}

export function getResumeBanner(page: Page) {
  return getButton(page, new RegExp(HOME_TEXT.resume));
}

export function getQuestionHeading(page: Page) {
  return getHeading(page, /^質問\d+、/);
}

export function getResultHeading(page: Page) {
  return getHeading(page, /^あなたは.+タイプ、/);
}

export function getSuggestionCard(page: Page, slot: keyof typeof RESULT_TEXT.slotLabels) {
  return getButton(page, new RegExp(`^${RESULT_TEXT.slotLabels[slot]}`));
}

export function getQualificationCards(page: Page) {
  return getButton(page, /難易度は/);
}

export async function expectHome(page: Page) {
  await expect(getHeading(page, HOME_TEXT.headline)).toBeVisible();
}

/** `position` is one-based. */
export async function expectQuestion(page: Page, mode: QuizMode, position: number) {
  const questions = selectQuestions(shippedContent.questions, mode);
  await expect(page.getByRole('progressbar')).toHaveText(
    COMMON_TEXT.formatProgress(position, questions.length),
  );
  await expect(getQuestionHeading(page)).toHaveText(questions[position - 1].text);
}

export async function expectResult(page: Page, { snapshot }: Result) {
  await expect(getResultHeading(page)).toHaveText(
    COMMON_TEXT.formatAnimalType(snapshot.animal) + snapshot.typeName,
  );
}

/** Asserts that History lists exactly `records`, in order. Each is identified by its time. */
export async function expectHistoryRows(page: Page, records: SampleRecord[]) {
  await expect(getHistoryRows(page)).toHaveText(
    records.map(({ result }) => new RegExp(formatDateTime(result.createdAt))),
  );
}
