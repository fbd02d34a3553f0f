import { visitEveryScreen } from './support/appTour';
import { expectNoMissingAssets } from './support/assetChecks';
import { expect } from './support/fixtures';
import { NO_REQUESTS, test } from './support/networkMonitor';

test('offline, every screen has its fonts and pictures without a request', async ({
  context,
  page,
  requestLog,
}) => {
  await context.setOffline(true);

  await visitEveryScreen(page, () => expectNoMissingAssets(page));

  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  expect(requestLog).toEqual(NO_REQUESTS);
});

test('online, no screen makes a request', async ({ page, requestLog }) => {
  await visitEveryScreen(page);

  expect(requestLog).toEqual(NO_REQUESTS);
});

test('the monitor records a planted request at both ends', async ({
  appServer,
  page,
  requestLog,
}) => {
  await page.evaluate(() => fetch('/planted'));

  await expect
    .poll(() => requestLog)
    .toEqual({ browserUrls: [`${appServer.url}/planted`], serverPaths: ['/planted'] });
});
