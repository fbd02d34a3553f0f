import type { Locator } from '@playwright/test';

import { waitForPressUnlock } from '../../scripts/browser/appDriver';

const MAX_TAB_PRESS_COUNT = 60;

/** Presses Tab until `target` has focus. */
export async function tabTo(target: Locator) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await target.page().keyboard.press('Tab');
  }
  throw new Error(`${target} has no focus after ${MAX_TAB_PRESS_COUNT} Tab presses`);
}

export async function activateWithKeyboard(target: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(target);
  await waitForPressUnlock(target.page());
  await target.page().keyboard.press(key);
}
