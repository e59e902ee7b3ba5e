import { button } from '@test/offers/editor';
import { expect, test } from '@test/support/fixtures';

test('Empty offers', async ({ page, open }) => {
  await open();
  await page.getByRole('tab', { name: 'Offers' }).click();

  await expect(page.getByRole('heading', { name: 'No offers yet' })).toBeVisible();
  await button(page, 'Create offer').click();
  await expect(page.getByRole('heading', { name: 'New offer' })).toBeVisible();
});
