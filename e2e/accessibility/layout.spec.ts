import { SCENES } from '../../scripts/screenshots/scenes';
import { expect, test } from '../support/fixtures';
import {
  findClippedTexts,
  findHorizontalOverflow,
  findSmallTargets,
  findTextsUnderInsets,
  scaleTexts,
} from '../support/layoutChecks';

/** A swiped row slides its text out of the card by design. */
const UNSWIPED_SCENES = SCENES.filter(({ name }) => name !== 'history-swiped');

async function expectContentToFit(page) {
  expect(await page.evaluate(findHorizontalOverflow), 'horizontal overflow').toEqual([]);
  expect(await page.evaluate(findClippedTexts), 'clipped texts').toEqual([]);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const scene of SCENES) {
    test(`${scene.name} has touch targets of at least 44×44`, async ({ page, showScene }) => {
      await showScene(scene);

      expect(await page.evaluate(findSmallTargets, 44)).toEqual([]);
    });
  }

  for (const scene of UNSWIPED_SCENES) {
    test(`${scene.name} has no horizontal scroll or clipped text`, async ({ page, showScene }) => {
      await showScene(scene);

      await expectContentToFit(page);
    });
  }
});

test.describe('at 390×844 with 200% text', () => {
  for (const scene of UNSWIPED_SCENES) {
    test(`${scene.name} has no horizontal scroll or clipped text`, async ({ page, showScene }) => {
      await showScene(scene);

      await page.evaluate(scaleTexts, 2);

      await expectContentToFit(page);
    });
  }
});

test.describe('at 390×844 with a status bar and a home bar', () => {
  const insets = { top: 47, bottom: 34 };

  for (const scene of SCENES) {
    test(`${scene.name} keeps its text inside the safe area`, async ({ page, showScene }) => {
      const client = await page.context().newCDPSession(page);
      await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await showScene(scene);

      expect(await page.evaluate(findTextsUnderInsets, insets)).toEqual([]);
    });
  }
});
