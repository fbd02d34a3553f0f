import { shippedContent } from '../dev/sampleRecords';
import { createCatalogueSearch } from '../features/catalogue/search';
import { CATALOGUE_TEXT } from '../lib/text/catalogue';
import { COMMON_TEXT } from '../lib/text/common';
import { getButton, waitForPressUnlock } from '../scripts/browser/appDriver';
import { expect, test } from './support/fixtures';
import { getHeading, getQualificationCards, getRadio, getScreenText } from './support/screens';
import { scrollToListItem } from './support/scrolling';

const { qualifications } = shippedContent;
const { categories, sortOrders } = CATALOGUE_TEXT;

async function expectMatchCount(page, matchCount) {
  await expect(getScreenText(page, /^\d+件$/)).toHaveText(CATALOGUE_TEXT.formatCount(matchCount));
}

function getCard(page, qualificationName) {
  return getQualificationCards(page).filter({ hasText: qualificationName });
}

test.beforeEach(({ page }) => page.goto('/catalogue'));

test('starts with every qualification, easiest first', async ({ page }) => {
  await expectMatchCount(page, qualifications.length);
  await expect(getQualificationCards(page).first()).toContainText('★☆☆☆☆');
});

test('a category chip lists only that category', async ({ page }) => {
  const matchCount = qualifications.filter(({ category }) => category === 'finance').length;

  await getRadio(page, categories.finance).check();

  await expectMatchCount(page, matchCount);
  await expect(getQualificationCards(page)).toHaveText(
    Array(matchCount).fill(new RegExp(categories.finance)),
  );
});

test('the sort toggle lists the hardest first', async ({ page }) => {
  const expectedStars = qualifications
    .filter(({ category }) => category === 'finance')
    .sort((left, right) => right.difficulty - left.difficulty)
    .map(({ difficulty }) => '★'.repeat(difficulty).padEnd(5, '☆'));
  await getRadio(page, categories.finance).check();

  await getRadio(page, sortOrders.hardestFirst).check();

  await expect(page.getByRole('img', { name: '難易度は' })).toHaveText(expectedStars);
});

for (const [query, expectedName] of [
  ['ﾎﾞｷ', '日商簿記3級'],
  ['boki', '日商簿記3級'],
  ['簿記　３級', '日商簿記3級'],
  ['ＦＰ', 'FP3級'],
  ['宅建', '宅地建物取引士'],
]) {
  test(`typing ${query} finds ${expectedName}`, async ({ page }) => {
    await page.getByRole('searchbox').pressSequentially(query);

    await expect(getCard(page, expectedName)).toBeInViewport();
  });
}

test('searching does not interrupt an IME composition', async ({ context, page }) => {
  const searchBox = page.getByRole('searchbox');
  await searchBox.click();
  const eventTypes = await searchBox.evaluateHandle((input) => {
    const types = [];
    for (const type of ['compositionstart', 'compositionend', 'blur']) {
      input.addEventListener(type, () => types.push(type));
    }
    return types;
  });
  const client = await context.newCDPSession(page);

  for (const text of ['ｂ', 'ぼ', 'ぼｋ', 'ぼき']) {
    const selection = { selectionStart: text.length, selectionEnd: text.length };
    await client.send('Input.imeSetComposition', { text, ...selection });
    await expect(searchBox).toHaveValue(text);
  }
  await expect(getCard(page, '日商簿記3級')).toBeInViewport();
  await client.send('Input.insertText', { text: '簿記' });

  await expect(searchBox).toHaveValue('簿記');
  await expect(getCard(page, '日商簿記3級')).toBeInViewport();
  expect(await eventTypes.jsonValue()).toEqual(['compositionstart', 'compositionend']);
});

test('the empty state clears the query and the category', async ({ page }) => {
  await getRadio(page, categories.food).check();
  await page.getByRole('searchbox').fill('簿記');
  await expect(getHeading(page, CATALOGUE_TEXT.empty.title)).toBeVisible();

  await getButton(page, CATALOGUE_TEXT.clearFilters).click();

  await expectMatchCount(page, qualifications.length);
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(getRadio(page, CATALOGUE_TEXT.allCategories)).toBeChecked();
});

test('the filters survive opening a detail', async ({ page }) => {
  await getRadio(page, categories.finance).check();
  await getRadio(page, sortOrders.hardestFirst).check();
  await page.getByRole('searchbox').fill('日商簿記');

  await getCard(page, '日商簿記3級').click();
  await expect(getHeading(page, '日商簿記3級')).toBeVisible();
  await getButton(page, COMMON_TEXT.back).click();

  await expect(page.getByRole('searchbox')).toHaveValue('日商簿記');
  await expect(getRadio(page, categories.finance)).toBeChecked();
  await expect(getRadio(page, sortOrders.hardestFirst)).toBeChecked();
  await expect(getQualificationCards(page)).toHaveText([/日商簿記2級/, /日商簿記3級/]);
});

async function scrollToDistantCard(page) {
  const searchCatalogue = createCatalogueSearch(qualifications);
  const { name } = searchCatalogue({ query: '', category: null, sortOrder: 'easiestFirst' })[40];
  const card = getCard(page, name);
  await scrollToListItem(card);
  await card.hover();
  return { card, name };
}

test('the scroll position survives opening a detail', async ({ page }) => {
  const { card, name } = await scrollToDistantCard(page);
  const expectedBox = await card.boundingBox();

  await card.click();
  await expect(getHeading(page, name)).toBeVisible();
  await getButton(page, COMMON_TEXT.back).click();
  await waitForPressUnlock(page);

  await expect(card).toBeInViewport();
  expect(await card.boundingBox()).toEqual(expectedBox);
});

test('the list is not blank after a detail was opened during a scroll', async ({ page }) => {
  const { card } = await scrollToDistantCard(page);

  await card.evaluate((element) => {
    document.addEventListener('scroll', () => setTimeout(() => element.click()), {
      capture: true,
      once: true,
    });
    element.scrollIntoView({ block: 'start' });
  });
  await getButton(page, COMMON_TEXT.back).click();
  await waitForPressUnlock(page);

  await expect(card).toBeInViewport();
});
