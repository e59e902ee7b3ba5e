import { expect, test } from '@test/support/fixtures';
import { button, expectAccessibleInBothThemes, expectOnServer, rowOf } from '@test/support/reservations';

test.beforeEach(({ time }) => time.set('2027-03-13T07:00:00Z'));

/** Two taps on one spot. Time stands still while `between` waits for the screen to change under the finger. */
async function doubleTap(page, target, between) {
  await target.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const tap = () => page.mouse.down().then(() => page.mouse.up());
  await tap();
  await between();
  await page.clock.runFor(200);
  await tap();
  await page.clock.resume();
}

test('a quick step can be undone, and a double tap takes only one', async ({ page, shop, open, time }) => {
  const ana = await shop.reserve({ customerName: 'Ana' });
  const beat = await shop.reserve({ customerName: 'Beat' });
  await open('/reservations');

  await doubleTap(page, button(rowOf(page, ana.code), 'Confirm'), () => button(page, 'Mark ready').waitFor());
  await button(page, 'Undo').click();
  await expect(rowOf(page, ana.code)).toContainText('pending');

  await page.getByRole('radio', { name: 'Pending 2' }).click();
  await expect(page).toHaveURL(/status=pending/);
  expect(await shop.reservation(ana)).toMatchObject({ status: 'pending' });
  await doubleTap(page, button(rowOf(page, ana.code), 'Confirm'), () =>
    expect(rowOf(page, ana.code)).toBeHidden(),
  );
  await time.advance(5000);
  await expectOnServer(shop, ana, 'confirmed');
  await expect(button(page, 'Undo')).toBeHidden();
  await expect(rowOf(page, beat.code)).toContainText('pending');
});

test('a selection takes one step together, and says which rows stay', async ({ page, shop, open }) => {
  const pending = await shop.reserveMany(4);
  const ready = await shop.reserve({ customerName: 'Zoé Ready', status: 'ready' });
  await open('/reservations');

  await button(page, 'Select several').click();
  for (const { code } of pending.slice(0, 2)) await page.getByRole('checkbox', { name: code }).click();
  await button(page, 'Confirm · 2').click();
  await expect(page.getByRole('radio', { name: 'Confirmed 2' })).toBeVisible();

  await button(page, 'Select several').click();
  await button(page, 'Select all').click();
  await button(page, 'Cancel · 4').click();
  const sheet = page.getByRole('dialog', { name: 'Cancel 4 reservations?' });
  await expect(sheet).toContainText(/Cannot be cancelled:\s*ready · 1/);
  await expect(sheet).not.toContainText(ready.customerName);
  for (const { customerName } of pending) await expect(sheet).toContainText(customerName);
  await sheet.getByRole('radio', { name: 'Bad weather' }).click();
  await expectAccessibleInBothThemes(page);
  await button(sheet, 'Cancel 4 reservations').click();

  for (const reservation of pending) await expectOnServer(shop, reservation, 'cancelled');
  expect((await shop.reservation(pending[3])).history.at(-1)).toMatchObject({ reason: 'Bad weather' });
  await expectOnServer(shop, ready, 'ready');
});

test('the detail adds up, and collecting by hand names the amount and the other day', async ({
  page,
  shop,
  open,
}) => {
  const offer = await shop.addOffer({ name: 'Alp cheese', unit: 'kg', priceRappen: 3250 });
  const slot = await shop.addSlot({ startsAt: '2027-03-20T08:00:00Z' });
  const reservation = await shop.reserve({ slot, offer, quantity: 0.35, customerPhone: '+41791234567' });
  const steps = page.getByRole('button', { name: /^(Confirm|Mark .*|Cancel)$/ });
  await open(`/reservations/${reservation.id}`);

  await expect(page.getByRole('main')).toContainText(
    /079 123 45 67.*0\.35 kg Alp cheese.*CHF\s11\.38.*Rounding.*CHF\s0\.02.*Total.*pay on pick-up.*CHF\s11\.40/,
  );
  await expect(button(page, 'Call Käthi Müller')).toBeVisible();
  await expect(steps).toHaveText(['Confirm', 'Cancel']);
  await expectAccessibleInBothThemes(page);
  await button(page, 'Confirm').click();
  await expect(steps).toHaveText(['Mark ready', 'Mark collected', 'Cancel']);
  await button(page, 'Mark ready').click();
  await expect(steps).toHaveText(['Mark collected']);

  await button(page, 'Mark collected').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Käthi Müller.*Reserved for another day.*Sat 20\.03\.2027.*To pay now.*CHF\s11\.40/,
  );
  await button(page, 'Confirm hand-over').click();
  await expectOnServer(shop, reservation, 'collected');
  await expect(steps).toHaveCount(0);

  await page.getByRole('button', { name: 'Saturday, 20.03.2027' }).click();
  await expect(page).toHaveURL(`/slots/${slot.id}`);
});

test('the core job works by keyboard alone', async ({ page, shop, open, time }) => {
  const byHand = await shop.reserve({ customerName: 'Ana' });
  const byCode = await shop.reserve({ customerName: 'Beat', status: 'confirmed' });

  async function tabTo(target) {
    await target.waitFor();
    for (let presses = 0; presses < 40; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  async function press(target) {
    await tabTo(target);
    await time.advance(500);
    await page.keyboard.press('Enter');
  }

  await open('/reservations');
  for (const step of ['Confirm', 'Mark ready', 'Mark collected'])
    await press(button(rowOf(page, byHand.code), step));
  await press(button(page, 'Confirm hand-over'));
  await expectOnServer(shop, byHand, 'collected');

  await press(page.getByRole('tab', { name: 'Scan' }));
  await tabTo(page.getByRole('textbox', { name: 'Code or name' }));
  await page.keyboard.type(`${byCode.code}\n`);
  await press(button(page, 'Confirm hand-over'));
  await expectOnServer(shop, byCode, 'collected');
  await expect(page.getByRole('textbox', { name: 'Code or name' })).toBeFocused();
});
