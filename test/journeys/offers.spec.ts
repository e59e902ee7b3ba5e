import { button, field, offerRow, storedColours } from '@test/offers/editor';
import { plainPhoto } from '@test/offers/pictures';
import { expectAccessible } from '@test/support/accessibility';
import { expect, test } from '@test/support/fixtures';

test('finds an offer, and restocks it from the list while a customer reserves', async ({
  page,
  shop,
  open,
  watchdog,
}) => {
  watchdog.allowFailedRequests();
  const offer = await shop.addOffer({ name: 'Alpkäse', priceRappen: 3250, unit: 'kg', stock: 12 });
  await shop.addOffer({ name: 'Zopf', stock: 0 });
  await shop.addOffer({ name: 'Süssmost', status: 'paused' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await open('/offers');
  const rows = button(page, /CHF/);

  await expect(offerRow(page, 'Süssmost')).toHaveAccessibleName(/paused Unlimited$/);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Sold out 1' }).click();
  await expect(rows).toHaveAccessibleName('Zopf CHF 7.60 / piece sold out 0 in stock');
  await page.getByRole('searchbox').fill('kaese');
  await expect(page.getByRole('heading', { name: 'No matching offers' })).toBeVisible();
  await page.getByRole('radio', { name: 'All 1' }).click();
  await expect(rows).toHaveAccessibleName('Alpkäse CHF 32.50 / kg active 12 kg in stock');

  await button(page, 'Change stock: Alpkäse').click();
  await field(page, 'Stock').fill('10000');
  await button(page, 'Save').click();
  await expect(field(page, 'Stock')).toHaveAccessibleDescription('Stock goes from 0 to 9999.');
  await field(page, 'Stock').fill('19');
  await button(page, 'Increase Stock').click();
  await shop.reserve({ offer, quantity: 0.35 });
  await button(page, 'Save').click();
  await expect(button(page, 'Keep 11.65 kg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Set to 20 kg').click();
  await expect(rows).toContainText('20 kg in stock');
});

test('editing leaves the customers’ deductions and prices alone', async ({ page, shop, open, watchdog }) => {
  watchdog.allowFailedRequests();
  const offer = await shop.addOffer({
    name: 'Alpkäse',
    priceRappen: 3250,
    unit: 'kg',
    stock: 12,
    category: 'AOP',
  });
  const reservation = await shop.reserve({ offer, quantity: 0.35 });
  await open(`/offers/${offer.id}`);

  await expect(field(page, 'Stock')).toHaveValue('11.65');
  await expect(button(page, 'Category, AOP')).toBeVisible();
  await field(page, 'Name').fill('Hobelkäse');
  await field(page, 'Price in CHF').fill('1,250');
  await button(page, 'Save').click();
  await expect(field(page, 'Price in CHF')).toHaveAccessibleDescription(/at most two decimals/);
  await expectAccessible(page);
  await field(page, 'Price in CHF').fill('Fr. 36.–');
  await shop.reserve({ offer, quantity: 0.4 });
  await button(page, 'Save').click();
  const row = offerRow(page, 'Hobelkäse');
  await expect(row).toHaveAccessibleName('Hobelkäse CHF 36.00 / kg active 11.25 kg in stock');
  expect((await shop.offer(offer)).category).toBe('AOP');
  expect(await shop.reservation(reservation)).toEqual(reservation);

  await row.click();
  await button(page, 'Increase Stock').click();
  await button(page, 'Category, AOP').click();
  await page.getByRole('radio', { name: 'Cheese and dairy' }).click();
  await shop.reserve({ offer, quantity: 0.1 });
  await button(page, 'Save').click();
  await expect(button(page, 'Set to 12 kg')).toBeVisible();
  await button(page, 'Keep 11.15 kg').click();
  await expect(row).toContainText('11.15 kg in stock');
  expect((await shop.offer(offer)).category).toBe('dairy');
});

test('a reserved offer is paused instead of deleted, and its duplicate can go', async ({
  page,
  shop,
  open,
}) => {
  const offer = await shop.addOffer({ name: 'Zopf', stock: 9 });
  await shop.addPhoto(offer, (await plainPhoto('lime')).buffer);
  await shop.reserveMany(2);
  await open(`/offers/${offer.id}`);
  async function choose(action: RegExp) {
    await button(page, 'More actions').click();
    await button(page, action).click();
  }

  await choose(/^Delete/);
  await expect(page.getByText('2 open reservations hold this offer. Pause it instead')).toBeVisible();
  await button(page, 'Pause').click();
  await expect.poll(async () => (await shop.offer(offer)).status).toBe('paused');

  await choose(/^Duplicate/);
  await expect(field(page, 'Name')).toHaveValue('Zopf (copy)');
  await button(page, 'Save').click();
  await expect.poll(() => storedColours(page, shop, 'Zopf (copy)')).toEqual(['lime']);

  await offerRow(page, 'Zopf (copy)').click();
  await choose(/^Delete/);
  await button(page, 'Delete offer').click();
  await expect(button(page, /CHF/)).toHaveAccessibleName('Zopf CHF 7.60 / piece paused 7 in stock');
  expect(await storedColours(page, shop, 'Zopf')).toEqual(['lime']);
});
