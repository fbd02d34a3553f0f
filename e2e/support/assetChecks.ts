import { expect, type Page } from '@playwright/test';

const FONT_QUERY_TIMEOUT_MS = 30_000;

/** Returns the markup of each text that needed a system font for a missing font or glyph. */
async function findFallbackTexts(page: Page) {
  // Never detached, because detaching a session resets the emulated `navigator.onLine`.
  const client = await page.context().newCDPSession(page);
  await client.send('DOM.enable');
  await client.send('CSS.enable');
  const { root } = await client.send('DOM.getDocument');
  const { nodeIds } = await client.send('DOM.querySelectorAll', {
    nodeId: root.nodeId,
    // The search field uses the system font by design, so that any kanji shows.
    selector: '[dir=auto]:not(input)',
  });
  expect(nodeIds, 'text nodes').not.toEqual([]);
  const markupLists = await Promise.all(
    nodeIds.map(async (nodeId) => {
      const { fonts } = await client.send('CSS.getPlatformFontsForNode', { nodeId });
      if (fonts.every(({ isCustomFont }) => isCustomFont)) return [];
      return [(await client.send('DOM.getOuterHTML', { nodeId })).outerHTML];
    }),
  );
  return markupLists.flat();
}

/** Returns the markup of each image that did not load and each drawing that has no shapes. */
function findMissingPictures(page: Page) {
  return page.evaluate(() =>
    [
      ...[...document.images].filter(({ naturalWidth }) => naturalWidth === 0),
      ...document.querySelectorAll('svg:empty'),
    ].map(({ outerHTML }) => outerHTML),
  );
}

export async function expectNoMissingAssets(page: Page) {
  // The query rejects when a list or a toast removes a node between two CDP commands.
  await expect(async () => {
    expect(await findFallbackTexts(page), 'texts in a fallback font').toEqual([]);
  }).toPass({ timeout: FONT_QUERY_TIMEOUT_MS });
  expect(await findMissingPictures(page), 'missing pictures').toEqual([]);
}
