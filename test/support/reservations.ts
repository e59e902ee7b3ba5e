import { expect, type Locator, type Page } from '@playwright/test';

import type { Shop } from '@dev/marketplace/shop';
import type { Status } from '@domain/statusTable';

import { expectAccessible } from './accessibility';

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });

export const rowOf = (page: Page, text: string) => page.getByRole('article').filter({ hasText: text });

export const scanCard = (page: Page) => page.getByRole('region', { name: 'Scan result' });

const BANDS = { green: 'rgb(21, 128, 61)', red: 'rgb(185, 28, 28)', amber: 'rgb(146, 64, 14)' };

export async function expectVerdict(page: Page, colour: keyof typeof BANDS, verdict: string) {
  await expect(scanCard(page).getByRole('heading')).toHaveText(verdict);
  await expect(scanCard(page).getByRole('alert')).toHaveCSS('background-color', BANDS[colour]);
}

export const expectOnServer = (shop: Shop, reservation: { id: string }, status: Status) =>
  expect.poll(async () => (await shop.reservation(reservation)).status).toBe(status);

export async function expectAccessibleInBothThemes(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await expectAccessible(page);
  }
}
