import type { Page } from '@playwright/test';

import { rowOf } from './reservations';

const POLL_MS = 10_000;

export const offlineBanner = (page: Page) => page.getByRole('button', { name: /^Offline/ });

/** Takes a step from a reservation's row in the list. */
export async function takeStep(page: Page, reservation: { code: string }, step: string) {
  const button = rowOf(page, reservation.code).getByRole('button', { name: step, exact: true });
  await button.click();
  if (step === 'Mark collected') await page.getByRole('button', { name: 'Confirm hand-over' }).click();
  await button.waitFor({ state: 'hidden' });
}

/** Skips to the app's next poll, past the time to undo and a request's patience. It needs `page.clock.install()`. */
export const skipToNextPoll = (page: Page) => page.clock.fastForward(POLL_MS);

export const serviceWorkerInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
