import type { Page } from '@playwright/test';

/** Replaces `navigator.share` with a stub that records its calls. Call before the page loads. */
export async function stubShareSheet(page: Page, outcome: 'shared' | 'cancelled' = 'shared') {
  await page.addInitScript((isCancelled) => {
    window.sharedTexts = [];
    navigator.share = async ({ text }) => {
      window.sharedTexts.push(text);
      if (isCancelled) throw new DOMException('Share canceled', 'AbortError');
    };
  }, outcome === 'cancelled');
}

export function readSharedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => window.sharedTexts);
}
