import { shippedContent } from '../../dev/sampleRecords';
import { QUESTION_SCENES } from '../../scripts/screenshots/scenes';
import { expect, test } from '../support/fixtures';
import { countRenderedLines, measureVerticalOverflow } from '../support/layoutChecks';
import { getScreenText } from '../support/screens';

async function expectOnlyExplicitLineBreaks(page, questionText) {
  const { options } = shippedContent.questions.find(({ text }) => text === questionText);
  for (const text of [questionText, ...options.map(({ label }) => label)]) {
    const lineCount = await getScreenText(page, text).evaluate(countRenderedLines);
    expect(lineCount, `line count of ${JSON.stringify(text)}`).toBe(text.split('\n').length);
  }
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('at 390×844', () => {
  for (const scene of QUESTION_SCENES) {
    test(`${scene.name} fits without scrolling or wrapping`, async ({ page, showScene }) => {
      await showScene(scene);

      expect(await page.evaluate(measureVerticalOverflow)).toBe(0);
      await expectOnlyExplicitLineBreaks(page, scene.expectedText);
    });
  }
});

test.describe('at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const scene of QUESTION_SCENES) {
    test(`${scene.name} fits without wrapping`, async ({ page, showScene }) => {
      await showScene(scene);

      await expectOnlyExplicitLineBreaks(page, scene.expectedText);
    });
  }
});
