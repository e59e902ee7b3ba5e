import type { Locator, Page } from '@playwright/test';

import type { Shop } from '@dev/marketplace/shop';

import { type asFile, cornerOf } from './pictures';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const offerRow = (page: Page, name: string) =>
  page.getByRole('button').filter({ has: page.getByText(name, { exact: true }), hasText: 'CHF' });
export const tile = (page: Page, number: number) => button(page, new RegExp(`^Photo ${number}`));

export async function openGallery(page: Page) {
  const [gallery] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Add photo: Gallery').click(),
  ]);
  return gallery;
}

export const pick = async (page: Page, ...files: ReturnType<typeof asFile>[]) =>
  (await openGallery(page)).setFiles(files);

/** The colour that the picture in a tile or a row has on the screen. */
export async function colourIn(part: Locator) {
  const box = await part.locator('img').last().boundingBox();
  if (!box || box.x < 0) return undefined;
  const clip = { x: box.x + box.width / 2, y: box.y + box.height / 3, width: 4, height: 4 };
  return cornerOf(await part.page().screenshot({ clip }));
}

/** The colours of the photos that the server holds for an offer, in their order. */
export async function storedColours(page: Page, shop: Shop, name: string) {
  const { photos = [] } = (await shop.offers()).find((offer) => offer.name === name) ?? {};
  return Promise.all(photos.map(async ({ url }) => cornerOf(await (await page.request.get(url)).body())));
}
