/** Writes screenshots/<size>/<scene>.png. An argument is a pattern that selects `<size>/<scene>`. */
import { chromium, type Page } from '@playwright/test';
import pLimit from 'p-limit';

import { getLaunchOptions } from '../browser/launchOptions';
import { startStaticServer } from '../browser/staticServer';
import { openScene, VIEWPORTS } from './scene';
import { QUESTION_SCENES, SCENES, TYPE_SCENES } from './scenes';

const ANIMATION_TIMEOUT_MS = 500;
const MAX_FULL_HEIGHT = 4000;
/** A screen uses larger pictures once its window is tall. */
const RELAYOUT_MARGIN = 48;
const CONCURRENCY = 4;

/** Returns the height that the visible scroll views hide. */
function measureOverflowHeight(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden=true]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function captureScreenshots(namePattern: RegExp) {
  const appServer = await startStaticServer('dist');
  const statesServer = await startStaticServer('dev/dist');
  const browser = await chromium.launch(getLaunchOptions());
  const captures = VIEWPORTS.flatMap((viewport) =>
    [...SCENES, ...QUESTION_SCENES, ...TYPE_SCENES].map((scene) => ({
      viewport,
      scene,
      name: `${viewport.width}x${viewport.height}/${scene.name}`,
    })),
  ).filter(({ name }) => namePattern.test(name));

  await pLimit(CONCURRENCY).map(captures, async ({ viewport, scene, name }) => {
    const page = await browser.newPage({
      viewport,
      deviceScaleFactor: 2,
      timezoneId: 'Asia/Tokyo',
    });
    await openScene(page, scene, appServer.url, statesServer.url);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `screenshots/${name}.png` });

    const overflowHeight = await measureOverflowHeight(page);
    if (overflowHeight > 0) {
      const height = Math.min(viewport.height + overflowHeight + RELAYOUT_MARGIN, MAX_FULL_HEIGHT);
      await page.setViewportSize({ width: viewport.width, height });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({ path: `screenshots/${name}.full.png` });
    }
    await page.close();
  });

  await browser.close();
  appServer.stopServer();
  statesServer.stopServer();
  console.log(`Captured ${captures.length} scenes in screenshots/`);
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
