import type { Server } from 'node:http';

import type { Page } from '@playwright/test';

import { test as baseTest } from './fixtures';
import { expectHome } from './screens';
import { stubShareSheet } from './shareSheet';

export const NO_REQUESTS = { browserUrls: [], serverPaths: [] };

/** Watches both ends, because Playwright does not report the browser's requests for a favicon. */
function startMonitor(page: Page, server: Server) {
  const requestLog = { browserUrls: [], serverPaths: [] };
  const logBrowserRequest = (request) => requestLog.browserUrls.push(request.url());
  const logServerRequest = (request) => requestLog.serverPaths.push(request.url);
  page.context().on('request', logBrowserRequest);
  page.on('websocket', logBrowserRequest);
  server.on('request', logServerRequest);
  return { requestLog, stopMonitor: () => server.off('request', logServerRequest) };
}

/** `requestLog` opens Home with a stub share sheet, then collects every later request. */
export const test = baseTest.extend<{ requestLog: typeof NO_REQUESTS }>({
  async requestLog({ page, appServer }, provide) {
    await stubShareSheet(page);
    await page.goto('/');
    await expectHome(page);
    const { requestLog, stopMonitor } = startMonitor(page, appServer.server);
    await provide(requestLog);
    stopMonitor();
  },
});
