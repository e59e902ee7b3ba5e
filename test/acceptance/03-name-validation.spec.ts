import { button, field } from '@test/offers/editor';
import { expect, test } from '@test/support/fixtures';

// Low enough that the name scrolls out of view.
test.use({ viewport: { width: 320, height: 480 } });

test('Name validation', async ({ page, shop, open }) => {
  await open('/offers/new');
  const name = field(page, 'Name');
  await name.fill('K');
  await field(page, 'Price in CHF').fill('4.50');
  await field(page, 'Description').click();
  await expect(name).not.toBeInViewport();
  await button(page, 'Save').click();

  await expect(name).toHaveAccessibleDescription('Enter a name of 2 to 80 characters.');
  await expect(name).toHaveAttribute('aria-invalid', 'true');
  await expect(name).toBeInViewport();
  expect(await shop.offers()).toEqual([]);
});
