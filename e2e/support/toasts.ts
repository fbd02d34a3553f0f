import type { Page } from '@playwright/test';

/** Records every toast, so that no assertion races its timeout. Call before the page loads. */
export async function recordToasts(page: Page) {
  await page.addInitScript(() => {
    window.toastMessages = [];
    new MutationObserver((mutations) => {
      for (const { target, addedNodes } of mutations) {
        const isToastRegion = target.matches?.('[aria-live]:not([role=main] *)');
        if (isToastRegion)
          addedNodes.forEach((node) => window.toastMessages.push(node.textContent));
      }
    }).observe(document, { childList: true, subtree: true });
  });
}

/** Returns the messages shown since the page last loaded. */
export function readToasts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.toastMessages);
}
