import { AxeBuilder } from '@axe-core/playwright';

import { SCENES } from '../../scripts/screenshots/scenes';
import { expect, test } from '../support/fixtures';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TAB_SCENES = ['home', 'history', 'catalogue'].map((sceneName) =>
  SCENES.find(({ name }) => name === sceneName),
);

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.describe('no WCAG 2.2 AA violation at 390×844', () => {
  for (const scene of SCENES) {
    test(scene.name, async ({ page, showScene }) => {
      await showScene(scene);

      expect(await findViolations(page)).toEqual([]);
    });
  }
});

test.describe('no WCAG 2.2 AA violation with the side rail at 1280×800', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  for (const scene of TAB_SCENES) {
    test(scene.name, async ({ page, showScene }) => {
      await showScene(scene);

      expect(await findViolations(page)).toEqual([]);
    });
  }
});
