import { chromium, type BrowserContextOptions } from '@playwright/test';

import { startDevServer } from '@dev/devServer';
import { loadDemoShop } from '@dev/shop/demoShop';
import { addDays, weekdayOf, zurichDay, zurichInstant } from '@domain/zurichTime';
import { createCamera } from '@test/support/camera';
import { storeSignIn } from '@test/support/signIn';
import { watch } from '@test/support/watchdog';

import { launchOptions, PHONE, SMALL_PHONE } from '../chromium';
import { buildDemoWeb, DEMO_WEB } from '../webBuild';

export const LOOKS = {
  light: { viewport: PHONE, locale: 'en-GB' },
  dark: { viewport: PHONE, locale: 'en-GB', colorScheme: 'dark' },
  smallGerman: { viewport: SMALL_PHONE, locale: 'de-CH' },
} satisfies Record<string, BrowserContextOptions>;

/** Time for pictures to fade in, a sheet to rise and the camera to read its code. */
const SETTLE_MS = 1200;

function nextMarketMorning() {
  const today = zurichDay(Date.now());
  return zurichInstant(addDays(today, 6 - weekdayOf(today)), '07:30');
}

/** The demo shop on a Saturday at half past seven, with a customer's code before the camera. */
export async function openStudio() {
  await buildDemoWeb();
  const morning = nextMarketMorning();
  const server = await startDevServer({ webRoot: DEMO_WEB });
  server.clock.set(morning);
  const { shop, nextSlot } = await loadDemoShop(server);

  const offer = (await shop.offers()).find(({ photos }) => photos.length > 2);
  const reservation = (await shop.reservations()).find(
    ({ slotId, status, paymentState, items }) =>
      slotId === nextSlot.id && status === 'confirmed' && paymentState === 'on_pickup' && items.length > 2,
  );
  if (!offer || !reservation) throw new Error('The demo shop lacks the records that the pictures show.');
  const resolve = (route: string) =>
    route.replace(':slot', nextSlot.id).replace(':offer', offer.id).replace(':reservation', reservation.id);

  const camera = createCamera();
  await camera.show(reservation.qrToken);
  const browser = await chromium.launch(launchOptions(camera.chromiumArgs));

  return {
    /** One picture for each scene: a route, then the names of any buttons to press, each after a `>`. */
    async shoot(scenes: string[], look: BrowserContextOptions) {
      const context = await browser.newContext({
        ...look,
        baseURL: server.url,
        permissions: ['camera'],
        reducedMotion: 'reduce',
        serviceWorkers: 'block',
      });
      const watchdog = watch(context, server.url);
      const page = await context.newPage();
      await storeSignIn(page, shop);

      const pictures: Buffer[] = [];
      for (const scene of scenes) {
        const [route = '/', ...buttons] = scene.split('>');
        server.clock.set(morning);
        await page.clock.setSystemTime(morning);
        await page.goto(resolve(route), { waitUntil: 'networkidle' });
        for (const name of buttons)
          await page
            .getByRole('button', { name: new RegExp(name) })
            .first()
            .click();
        await page.waitForTimeout(SETTLE_MS);
        pictures.push(await page.screenshot());
      }
      for (const problem of watchdog.unexpected()) console.error(problem);
      await context.close();
      return pictures;
    },
    async close() {
      await browser.close();
      await server.stop();
      camera.remove();
    },
  };
}
