import { expect, test } from '@test/support/fixtures';
import { button, expectAccessibleInBothThemes, expectOnServer, rowOf } from '@test/support/reservations';

const DAY = 24 * 60;

test.beforeEach(({ time }) => time.set('2027-03-20T07:00:00Z'));

test('rows come nearest pick-up first, and filters live in the URL', async ({ page, shop, open, time }) => {
  const slotOn = (day) => shop.addSlot({ startsAt: `2027-03-${day}T08:00:00Z` });
  const today = await slotOn(20);
  await shop.reserve({ customerName: 'Beat Past', slot: await slotOn(13), status: 'collected' });
  await shop.reserve({ customerName: 'Yves Hier', slot: await slotOn(19), status: 'no_show' });
  await shop.reserve({ customerName: 'Ana Later', slot: await slotOn(27), paymentState: 'paid' });
  await shop.reserve({ customerName: 'Käthi Müller', slot: today, status: 'ready' });
  const { code } = await shop.reserve({ customerName: 'Élise Rey', slot: today });
  const rows = page.getByRole('article');
  const search = page.getByRole('searchbox', { name: 'Code or name' });

  await open('/reservations?status=lost&date=2027-02-30');
  await expect(rows).toHaveText([
    /Élise Rey.*Today 09:00.*pending.*pay on pick-up/,
    /Käthi Müller.*ready/,
    /Ana Later.*Sat 27\.03\.2027 09:00.*paid/,
    /Yves Hier.*Yesterday.*no-show/,
    /Beat Past.*collected/,
  ]);
  await expect(page.getByRole('radio', { name: 'All 5' })).toBeChecked();
  await expectAccessibleInBothThemes(page);

  await search.fill('mueller kathi');
  await expect(rows).toHaveText([/Käthi Müller/]);
  await expect(page).toHaveURL(/q=mueller/);
  await search.fill(`#${code.toLowerCase()}`);
  await expect(rows).toHaveText([/Élise Rey/]);
  await search.fill('nobody');
  await button(page, 'Show all reservations').click();
  await expect(search).toHaveValue('');

  await page.getByRole('radio', { name: 'Pending 2' }).click();
  await button(page, 'Date: All dates').click();
  await page.getByRole('dialog').getByText('27', { exact: true }).click();
  await expect(page).toHaveURL(/(?=.*status=pending)(?=.*date=2027-03-27)/);
  await page.reload();
  await expect(rows).toHaveText([/Ana Later/]);

  await search.fill('ana');
  await expect(page).toHaveURL(/q=ana/);
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page.getByRole('button', { name: /1\s*ready|ready\W*1/i }).click();
  await expect(rows).toHaveText([/Käthi Müller/]);
  await expect(search).toHaveValue('');
  await expect(page.getByRole('radio', { name: 'Ready 1' })).toBeInViewport({ ratio: 0.9 });

  await shop.reserve({ customerName: 'Nora New', slot: today, status: 'ready' });
  await time.advance(10_000);
  await expect(rowOf(page, 'Nora New')).toBeVisible();
});

test('older history comes from the server, and says when it cannot', async ({
  page,
  shop,
  open,
  switches,
}) => {
  await shop.reserve({ customerName: 'Nora New' });
  const lastMonth = await shop.addSlot({ startsInMinutes: -30 * DAY });
  await shop.reserveMany(100, { slot: lastMonth });
  const longAgo = await shop.addSlot({ startsAt: '2027-01-09T08:00:00Z' });
  const oldest = await shop.reserve({ customerName: 'Otto Oldest', slot: longAgo, status: 'ready' });
  const rows = page.getByRole('article');

  await open('/reservations');
  await rowOf(page, 'Nora New').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(rowOf(page, 'Otto Oldest')).toContainText('Sat 09.01.2027 09:00', { timeout: 500 });
  }).toPass({ intervals: [0] });
  await page.getByText('Otto Oldest').click();
  await expect(page.getByRole('heading', { name: oldest.code })).toBeVisible();
  expect(await page.locator('article').count(), 'rows mounted under the detail').toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(rowOf(page, 'Otto Oldest')).toBeInViewport();

  await page.getByRole('searchbox').fill('oldest');
  await expect(page).toHaveURL(/q=oldest/);
  await expect(page.getByRole('radio', { name: 'Ready 1' })).toBeVisible();
  await page.getByText('Otto Oldest').click();
  await button(page, 'Mark no-show').click();
  await expect(page.getByRole('dialog')).toContainText('Let it sync its hand-overs first');
  await button(page, 'Confirm no-show').click();
  await expectOnServer(shop, oldest, 'no_show');
  await button(page, 'Back').click();
  await expect(rows).toHaveText([/Otto Oldest.*no-show/]);

  switches.set({ fault: 'offline' });
  await page.goto('/reservations?date=2027-01-09');
  await expect(page.getByText('Reservations from before 06.03.2027 need a connection.')).toBeVisible();
  await expect(page.getByText('No reservations found')).toBeHidden();
  switches.reset();
  await button(page, 'Try again').click();
  await expect(rows).toHaveText([/Otto Oldest/]);
});

test('a failed first load does not look like an empty shop', async ({ page, open, switches }) => {
  switches.set({ fault: 'offline', only: 'GET /api/reservations' });
  await open('/reservations');
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  switches.reset();
  await button(page, 'Try again').click();
  await expect(page.getByText('No reservations yet')).toBeVisible();
});
