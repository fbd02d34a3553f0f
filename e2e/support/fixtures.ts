/* eslint-disable no-empty-pattern -- Playwright requires a destructured first parameter. */
import { test as baseTest, expect } from '@playwright/test';

import { waitForPressUnlock } from '../../scripts/browser/appDriver';
import { startStaticServer } from '../../scripts/browser/staticServer';
import { openScene, type Scene } from '../../scripts/screenshots/scene';

type StaticServer = Awaited<ReturnType<typeof startStaticServer>>;

interface TestFixtures {
  failOnPageError: void;
  /** Opens `scene` and waits until it accepts presses. */
  showScene(scene: Scene): Promise<void>;
}

interface WorkerFixtures {
  appServer: StaticServer;
  statesServer: StaticServer;
}

async function serveDirectory(directory: string, provide: (server: StaticServer) => Promise<void>) {
  const staticServer = await startStaticServer(directory);
  await provide(staticServer);
  staticServer.stopServer();
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  appServer: [({}, provide) => serveDirectory('dist', provide), { scope: 'worker' }],
  statesServer: [({}, provide) => serveDirectory('dev/dist', provide), { scope: 'worker' }],
  baseURL: ({ appServer }, provide) => provide(appServer.url),

  failOnPageError: [
    async ({ context }, provide) => {
      const pageErrors: Error[] = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await provide();
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  showScene: ({ page, appServer, statesServer }, provide) =>
    provide(async (scene) => {
      await openScene(page, scene, appServer.url, statesServer.url);
      await waitForPressUnlock(page);
    }),
});

export { expect };
