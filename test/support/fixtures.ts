import { test as base, expect } from '@playwright/test';

import { startDevServer, type DevServer, type DevServerOptions } from '@dev/devServer';
import type { Marketplace } from '@dev/marketplace/marketplace';
import type { Shop } from '@dev/marketplace/shop';
import type { Switches } from '@dev/standIn/switches';
import type { Instant } from '@domain/zurichTime';

import { createCamera, type Camera } from './camera';
import { openSignedIn } from './signIn';
import { watch, type Watchdog } from './watchdog';
import { launchOptions } from '../../scripts/chromium';
import { DEMO_WEB } from '../../scripts/webBuild';

interface Fixtures {
  /** The real backend with the web app, new and empty for each test. */
  server: DevServer;
  serverOptions: DevServerOptions;
  marketplace: Marketplace;
  /** A seller with nothing yet. */
  shop: Shop;
  /** Opens a screen, signed in as `shop` or as another seller. */
  open: (path?: string, seller?: Shop) => Promise<void>;
  /** A test that takes these may have requests fail. */
  switches: Switches;
  /** A test that takes this has the camera allowed. For the others it is denied. */
  camera: Camera;
  /** The server's and the browser's clock together. Both keep running. Set it before opening a screen. */
  time: { set: (instant: Instant) => Promise<void>; advance: (ms: number) => Promise<void> };
  watchdog: Watchdog;
}

export const test = base.extend<Fixtures, { cameraDevice: Camera }>({
  cameraDevice: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const camera = createCamera();
      await provide(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ cameraDevice }, provide) => provide(launchOptions(cameraDevice.chromiumArgs)),
    { scope: 'worker' },
  ],
  camera: async ({ cameraDevice, context }, provide) => {
    await context.grantPermissions(['camera']);
    await provide(cameraDevice);
    cameraDevice.clear();
  },

  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, provide) => {
    const server = await startDevServer({ webRoot: DEMO_WEB, ...serverOptions });
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  marketplace: ({ server }, provide) => provide(server.marketplace),
  shop: async ({ marketplace }, provide) => provide(await marketplace.addSeller()),
  open: ({ page, shop }, provide) => provide((path, seller = shop) => openSignedIn(page, seller, path)),
  time: ({ server, context }, provide) =>
    provide({
      async set(instant) {
        server.clock.set(instant);
        await context.clock.install({ time: instant });
      },
      async advance(ms) {
        server.clock.advance(ms);
        await context.clock.fastForward(ms);
      },
    }),
  switches: ({ server, watchdog }, provide) => {
    watchdog.allowFailedRequests();
    return provide(server.switches);
  },

  watchdog: [
    async ({ context, server }, provide) => {
      const watchdog = watch(context, server.url);
      await provide(watchdog);
      expect(watchdog.unexpected(), 'console errors and requests to other hosts').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
