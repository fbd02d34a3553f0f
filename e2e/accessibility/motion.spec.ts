import { COMMON_TEXT } from '../../lib/text/common';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import { getButton, waitForPressUnlock } from '../../scripts/browser/appDriver';
import { expect, test } from '../support/fixtures';
import { openNewResult, resumeQuickQuiz } from '../support/quizzes';
import { getHeading, getQuestionHeading } from '../support/screens';

/** Each function brings an animated element on screen and returns it. */
const ELEMENT_SETUPS = {
  'a question': async (page) => {
    await resumeQuickQuiz(page, 2);
    return getQuestionHeading(page);
  },
  'the progress bar': async (page) => {
    await resumeQuickQuiz(page, 2);
    return page.getByRole('progressbar').locator('[style*=scaleX]');
  },
  'a sheet': async (page) => {
    await resumeQuickQuiz(page, 2);
    await getButton(page, COMMON_TEXT.close).click();
    return getHeading(page, QUIZ_TEXT.quit.title);
  },
  'the animal of a result': async (page) => {
    await openNewResult(page);
    return page.getByRole('main').locator('svg').first();
  },
};

/** Runs in the page. `Animated` moves an element by rewriting its inline transform. */
function recordMovedElements() {
  const extractTransform = (style) => style?.match(/transform: [^;]+/)?.[0];
  window.movedElements = new Set();
  new MutationObserver((mutations) => {
    for (const { target, oldValue } of mutations) {
      if (extractTransform(oldValue) !== extractTransform(target.getAttribute('style'))) {
        window.movedElements.add(target);
      }
    }
  }).observe(document, { subtree: true, attributeFilter: ['style'], attributeOldValue: true });
}

function hasMoved(target) {
  return target.evaluate((element) =>
    [...window.movedElements].some((movedElement) => movedElement.contains(element)),
  );
}

test.beforeEach(({ page }) => page.addInitScript(recordMovedElements));

for (const [elementName, showElement] of Object.entries(ELEMENT_SETUPS)) {
  test(`${elementName} animates by default`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });

    const element = await showElement(page);

    await expect.poll(() => hasMoved(element)).toBe(true);
  });

  test(`${elementName} does not animate under reduced motion`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });

    const element = await showElement(page);

    await expect(element).toBeVisible();
    await waitForPressUnlock(page);
    expect(await hasMoved(element)).toBe(false);
  });
}
