import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { shippedContent } from '../../dev/sampleRecords';
import { findQualification, listMatchingTypes } from '../../features/content';
import { formatCostRange, formatMonthRange } from '../../lib/formats';
import { renderApp } from '../support/renderApp';
import { getFocusedLabel, isAnnounced } from '../support/screenReader';
import {
  queryCard,
  openTab,
  pressButton,
  pressElement,
  pressHardwareBack,
  waitForPressLock,
} from '../support/userActions';

const { qualifications } = shippedContent;
const TOTAL_COUNT_TEXT = `${qualifications.length}件`;
const HOBBY_COUNT_TEXT = `${qualifications.filter(({ category }) => category === 'hobby').length}件`;
const bookkeeping = qualifications.find(({ name }) => name === '日商簿記3級');

async function renderCatalogue() {
  await renderApp();
  await openTab('資格図鑑');
}

async function enterQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await waitForPressLock();
}

async function pressRadio(name) {
  await pressElement(screen.getByRole('radio', { name }));
}

function listCardStars() {
  return screen.getAllByRole('img', { name: /^難易度は/ });
}

async function renderDetail({ name }) {
  await renderCatalogue();
  await enterQuery(name);
  await pressElement(queryCard(name));
}

describe('the list', () => {
  test('counts every qualification', async () => {
    await renderCatalogue();

    expect(screen.getByText(TOTAL_COUNT_TEXT)).toBeOnTheScreen();
  });

  test('is virtualised', async () => {
    await renderCatalogue();

    expect(listCardStars().length).toBeLessThan(qualifications.length);
  });

  test('starts with the easiest', async () => {
    await renderCatalogue();

    expect(listCardStars()[0]).toHaveAccessibleName('難易度は5段階中1');
  });

  test('can start with the hardest', async () => {
    await renderCatalogue();

    await pressRadio('むずかしい順');

    expect(listCardStars()[0]).toHaveAccessibleName('難易度は5段階中5');
  });

  test('announces the count of the selected category', async () => {
    await renderCatalogue();

    await pressRadio('趣味');

    expect(isAnnounced(HOBBY_COUNT_TEXT)).toBe(true);
  });

  test('finds a qualification by its reading', async () => {
    await renderCatalogue();

    await enterQuery('ぼき');

    expect(queryCard(bookkeeping.name)).toBeOnTheScreen();
  });

  test('never writes the query back to the field, which would interrupt an IME', async () => {
    await renderCatalogue();

    await enterQuery('ぼき');

    expect(screen.getByRole('searchbox')).not.toHaveProp('value');
  });

  test('is restored by clearing the query', async () => {
    await renderCatalogue();
    await enterQuery('ぼき');

    await pressButton('入力を消す');

    expect(screen.getByText(TOTAL_COUNT_TEXT)).toBeOnTheScreen();
  });

  test('has an empty state that clears the query and the category', async () => {
    await renderCatalogue();
    await pressRadio('趣味');
    await enterQuery(bookkeeping.name);

    await pressButton('条件をクリア');

    expect(screen.getByText(TOTAL_COUNT_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['course', /講座が必須/],
    ['restricted', /受験条件あり/],
  ])('marks a card whose entry is "%s"', async (entry, badge) => {
    const { name } = qualifications.find((qualification) => qualification.entry === entry);
    await renderCatalogue();

    await enterQuery(name);

    expect(queryCard(name)).toHaveTextContent(badge);
  });
});

describe('the detail', () => {
  test('shows the category, stars, cost and period', async () => {
    await renderDetail(bookkeeping);

    const expectedTexts = [
      'お金・会計',
      '★'.repeat(bookkeeping.difficulty).padEnd(5, '☆'),
      formatCostRange(bookkeeping.costMinYen, bookkeeping.costMaxYen),
      formatMonthRange(bookkeeping.periodMinMonths, bookkeeping.periodMaxMonths),
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('shows every descriptive field', async () => {
    const qualification = qualifications.find(({ notice }) => notice !== null);
    const fields = [
      'suitsText',
      'overview',
      'entryCondition',
      'firstStep',
      'notice',
      'organiser',
      'formalName',
      'reading',
    ];

    await renderDetail(qualification);

    const shownFields = fields.filter(
      (field) => screen.queryAllByText(qualification[field]).length > 0,
    );
    expect(shownFields).toEqual(fields);
  });

  test('says that the cost is a guide, for which year, and where to confirm it', async () => {
    const qualification = qualifications.find(({ feeYear }) => feeYear !== null);

    await renderDetail(qualification);

    expect(screen.getByText(/費用は目安です/)).toHaveTextContent(
      new RegExp(`${qualification.feeYear}年時点.*主催団体でご確認ください`),
    );
  });

  test('lists the matching types', async () => {
    await renderDetail(bookkeeping);

    const shownTypes = shippedContent.types.filter(({ name }) => screen.queryByText(name));
    expect(shownTypes).toEqual(listMatchingTypes(shippedContent, bookkeeping.id));
  });

  test("gives the screen reader's focus to the name", async () => {
    await renderDetail(bookkeeping);

    expect(getFocusedLabel()).toBe(bookkeeping.name);
  });

  test('opens the stepping-stone qualification', async () => {
    const qualification = qualifications.find(({ steppingStoneId }) => steppingStoneId !== null);
    const { name } = findQualification(shippedContent, qualification.steppingStoneId);
    await renderDetail(qualification);

    await pressElement(queryCard(name));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  /** Emits the event that react-native-screens sends after a completed back swipe. */
  async function swipeBack() {
    fireEvent(screen.getByText('どんな資格？'), 'dismissed', { nativeEvent: { dismissCount: 1 } });
    await waitForPressLock();
  }

  test.each([
    ['the Back button', () => pressButton('戻る')],
    Platform.select({
      android: ['the hardware back button', pressHardwareBack],
      ios: ['the back swipe', swipeBack],
    }),
  ])('%s returns to the list with its filter kept', async (_, goBack) => {
    await renderCatalogue();
    await pressRadio('趣味');
    await pressElement(listCardStars()[0]);

    await goBack();

    expect(screen.getByText(HOBBY_COUNT_TEXT)).toBeOnTheScreen();
  });
});
