import type { Page } from '@playwright/test';

import { buildStorageEntries, type SampleRecord } from '../../dev/sampleRecords';
import type { SCENARIOS } from '../../dev/scenarios';
import type { QuizSession } from '../../features/records';
import { getButton, restartWithStorage } from '../browser/appDriver';

/** One screen in one state, and how to reach it. */
export interface Scene {
  name: string;
  /** Runs on the dev entry with these stand-ins instead of on the production build. */
  scenario?: keyof typeof SCENARIOS;
  path?: string;
  records?: SampleRecord[];
  session?: QuizSession;
  performActions?(page: Page): Promise<void>;
  /** Text that is visible once the scene has rendered. */
  expectedText: string;
}

export const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1280, height: 800 },
];

export async function openScene(page: Page, scene: Scene, appUrl: string, statesUrl: string) {
  const { scenario, path = '/', records = [], session } = scene;
  if (scenario) {
    await page.goto(statesUrl);
    await getButton(page, new RegExp(`^${scenario}$`, 'i')).click();
  } else {
    await page.goto(appUrl + path);
    if (records.length > 0 || session) {
      await restartWithStorage(page, await buildStorageEntries(records, session));
    }
  }
  await scene.performActions?.(page);
  await page.getByText(scene.expectedText).filter({ visible: true }).first().waitFor();
}
