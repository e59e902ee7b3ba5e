import { expect, test } from '@test/support/fixtures';
import {
  button,
  expectAccessibleInBothThemes,
  expectOnServer,
  expectVerdict,
  scanCard,
} from '@test/support/reservations';

test.beforeEach(({ time }) => time.set('2027-03-13T07:00:00Z'));

test('every verdict has its card', async ({ page, shop, marketplace, open, camera }) => {
  const pending = await shop.reserve({
    slot: await shop.addSlot({ startsAt: '2027-03-20T08:00:00Z' }),
    paymentState: 'paid',
  });
  const cancelled = await shop.customerCancels(await shop.reserve(), 'Down with flu');
  const noShow = await shop.reserve({
    slot: await shop.addSlot({ startsAt: '2027-03-12T08:00:00Z' }),
    status: 'no_show',
  });
  const neighbours = await (await marketplace.addSeller()).reserve({ customerName: 'Nina Neighbour' });
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));
  await open('/scan');

  await camera.show('https://poster.example/festival');
  await expectVerdict(page, 'red', 'Unknown code');
  expect(sent.join()).not.toContain('poster');

  await camera.show(neighbours.qrToken);
  await expectVerdict(page, 'red', 'Wrong seller');
  await expect(scanCard(page)).not.toContainText('Nina');

  await camera.show('0123456789abcdef'.repeat(2));
  await expectVerdict(page, 'red', 'Unknown code');

  await camera.show(noShow.qrToken);
  await expectVerdict(page, 'red', 'No-show');
  await expect(scanCard(page)).toContainText(/Yesterday at 11:00.*Marked no-show by you/);

  await camera.show(cancelled.qrToken);
  await expectVerdict(page, 'red', 'Cancelled');
  await expect(scanCard(page)).toContainText(/Today at 08:0\d.*Cancelled by the customer.*Down with flu/);

  await camera.show(pending.qrToken);
  await expectVerdict(page, 'red', 'Not confirmed yet');
  await button(page, 'Confirm').click();
  await expectVerdict(page, 'green', 'Valid');
  await expect(scanCard(page)).toContainText(/Reserved for another day.*Sat 20\.03\.2027.*Paid/);
  await expect(scanCard(page)).not.toContainText('CHF');
  await expectAccessibleInBothThemes(page);
});

test('in a queue, no code takes the card from the customer being served', async ({
  page,
  shop,
  open,
  camera,
}) => {
  const first = await shop.reserve({ customerName: 'Ana First', status: 'ready' });
  const second = await shop.reserve({ customerName: 'Beat Second', status: 'ready' });
  await camera.show(first.qrToken);
  await open('/scan');
  await expect(scanCard(page)).toContainText('Ana First');

  await camera.show(second.qrToken);
  await expect(button(page, 'Next in line · Beat Second')).toBeVisible();
  await expect(scanCard(page)).toContainText('Ana First');
  await button(page, 'Confirm hand-over').click();
  await expect(scanCard(page)).toContainText('Beat Second');
  await expectOnServer(shop, first, 'collected');
  await expectOnServer(shop, second, 'ready');

  camera.clear();
  await button(page, 'Not now').click();
  await button(page, 'Next in line · Beat Second').click();
  await button(page, 'Confirm hand-over').click();
  await expect(page.getByRole('alert')).toContainText(/Handed over to Beat Second.*CHF\s7\.60 to take/);
  await expect(page.getByText('2 of 2 collected')).toBeVisible();
});

test('without an answer the cache decides, and the card stays live', async ({
  page,
  shop,
  open,
  camera,
  switches,
  time,
}) => {
  const [kept, givenUp] = await shop.reserveMany(2, { status: 'confirmed' });
  await open('/scan');
  await expect(page.getByText('0 of 2 collected')).toBeVisible();

  switches.set({ fault: 'timeout', only: '/scan' });
  await camera.show(givenUp.qrToken);
  await expectVerdict(page, 'green', 'Valid');
  await expect(scanCard(page)).toContainText('Not checked online');
  await shop.customerCancels(givenUp);
  await time.advance(10_000);
  await expectVerdict(page, 'red', 'Cancelled');

  switches.set({ fault: 'offline' });
  await camera.show(kept.qrToken);
  await button(page, 'Confirm hand-over').click();
  await expect(page.getByRole('button', { name: 'Handed over to' })).toContainText('to sync');

  const unheardOf = await shop.reserve({ status: 'confirmed' });
  await camera.show(unheardOf.qrToken);
  await expectVerdict(page, 'amber', 'Cannot be checked offline');
  switches.reset();
  await time.advance(10_000);
  await expectVerdict(page, 'green', 'Valid');
  await expectOnServer(shop, kept, 'collected');
});

test('with the camera denied, a typed code or a name finds the customer', async ({ page, shop, open }) => {
  await shop.reserve({ customerName: 'Urs Schmidli', status: 'ready' });
  const vreni = await shop.reserve({ customerName: 'Vreni Schmidli', status: 'ready' });
  const { code } = await shop.reserve({
    customerName: 'Tom Schmidli',
    slot: await shop.addSlot(),
    status: 'ready',
  });
  const field = page.getByRole('textbox', { name: 'Code or name' });
  const enter = (text) => field.fill(text).then(() => field.press('Enter'));
  await open('/scan');
  await expect(page.getByText('No access to the camera')).toBeVisible();
  await expectAccessibleInBothThemes(page);

  await enter('B0B');
  await expect(page.getByRole('alert')).toContainText('a code has 8 characters');
  await enter(` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await expect(scanCard(page)).toContainText(/Tom Schmidli.*Reserved for another day/);
  await button(page, 'Not now').click();

  await enter('schmidli');
  await expect(page.getByRole('alert')).toContainText('Several customers match.');
  await expect(page.getByRole('button', { name: 'Schmidli' })).toHaveText([/Urs/, /Vreni/]);
  await page.getByRole('button', { name: 'Vreni' }).click();
  await button(page, 'Confirm hand-over').click();
  await expectOnServer(shop, vreni, 'collected');
});
