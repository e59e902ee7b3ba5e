import { button, colourIn, field, offerRow, pick, storedColours, tile } from '@test/offers/editor';
import { plainPhoto } from '@test/offers/pictures';
import { expect, test } from '@test/support/fixtures';

test('Create offer', async ({ page, shop, open }) => {
  await open('/offers');
  await button(page, 'Create offer').click();
  await field(page, 'Name').fill('Carrots');
  await field(page, 'Price in CHF').fill('4.50');
  await field(page, 'Stock').fill('10');
  await pick(page, await plainPhoto('red'), await plainPhoto('blue'));
  await expect(tile(page, 1)).toHaveAccessibleName('Photo 1, Cover');
  await button(page, 'Save').click();

  const row = offerRow(page, 'Carrots');
  await expect(row).toHaveAccessibleName('Carrots CHF 4.50 / piece active 10 in stock');
  await expect.poll(() => colourIn(row)).toBe('red');
  expect(await storedColours(page, shop, 'Carrots')).toEqual(['red', 'blue']);
  expect(await shop.offers()).toMatchObject([
    { priceRappen: 450, stock: 10, status: 'active', unit: 'piece', category: 'other' },
  ]);
});
