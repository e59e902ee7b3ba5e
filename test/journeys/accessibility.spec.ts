import { button, field, offerRow, pick, tile } from '@test/offers/editor';
import { plainPhoto } from '@test/offers/pictures';
import { chooseFromMenu, MARKET_OPENS } from '@test/slots/slotScreens';
import { expect, test } from '@test/support/fixtures';
import { expectAccessibleInBothThemes } from '@test/support/reservations';

import { SMALL_PHONE } from '../../scripts/chromium';

// The other screens are inspected where their own journeys pass them.
test.use({ viewport: SMALL_PHONE });

test('a new seller’s first offer is accessible in both themes, on the smallest phone', async ({
  page,
  open,
  camera,
}) => {
  const name = 'Sommerbergmilchkäsespezialität';
  await camera.show('A wheel of cheese');
  await open('/');
  await button(page, /^Add your first offer/).click();
  await button(page, 'Add photo: Camera').click();
  await button(page, 'Take photo').waitFor();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Close').click();

  await pick(page, await plainPhoto('red'));
  await field(page, 'Name').fill(name);
  await field(page, 'Price in CHF').fill('32.50');
  await expectAccessibleInBothThemes(page);
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Offers' }).click();
  await offerRow(page, name).waitFor();
  await expectAccessibleInBothThemes(page);

  await button(page, `Change stock: ${name}`).click();
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
  await button(page, 'Close').click();

  await offerRow(page, name).click();
  await tile(page, 1).click();
  await button(page, 'Remove').waitFor();
  await expectAccessibleInBothThemes(page);
});

test('a dead link, a slot’s editor and its sheets are accessible in both themes, on the smallest phone', async ({
  page,
  shop,
  open,
  time,
}) => {
  await time.set('2027-03-11T05:00:00Z');
  await shop.addSlot({ startsAt: MARKET_OPENS });
  await shop.reserveMany(12, (index) => ({ status: index === 0 ? 'ready' : 'pending' }));
  await open('/no-such-page');
  await button(page, 'Go to the Dashboard').waitFor();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Go to the Dashboard').click();

  await button(page, /opens in 2 days/).click();
  await button(page, 'Edit slot').click();
  await field(page, 'Start time').waitFor();
  await expectAccessibleInBothThemes(page);
  await button(page, /^Date, /).click();
  await button(page, 'Next month').waitFor();
  await expectAccessibleInBothThemes(page);
  await button(page, 'Close').click();

  await chooseFromMenu(page, 'Cancel this pick-up');
  await expect(button(page, 'Cancel 11 reservations')).toBeInViewport({ ratio: 1 });
});
