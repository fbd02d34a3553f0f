import { expect, type Locator } from '@playwright/test';

const SCROLL_TIMEOUT_MS = 90_000;

/** Turns the mouse wheel until a virtualised list has rendered `target`, then brings it into view. */
export async function scrollToListItem(target: Locator) {
  const page = target.page();
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, height / 2);
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [100], timeout: SCROLL_TIMEOUT_MS });
  await target.scrollIntoViewIfNeeded();
}
