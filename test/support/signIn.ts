import { expect, type Page } from '@playwright/test';

import type { Shop } from '@dev/marketplace/shop';
import type { Credentials } from '@domain/schemas/seller';

/** Leaves a new sign-in in the browser, once, as if the seller had signed in on an earlier day. */
export async function storeSignIn(page: Page, shop: Shop) {
  const stored = JSON.stringify({ version: 1, data: await shop.signIn() });
  await page.goto('/api/health');
  await page.evaluate((value) => localStorage.setItem('gerla.signIn', value), stored);
}

export async function openSignedIn(page: Page, shop: Shop, path = '/') {
  await storeSignIn(page, shop);
  await page.goto(path);
}

/** Fills in and sends the Sign-in screen, which must be in view. */
export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await expect(page).toHaveURL(/\/sign-in/);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
