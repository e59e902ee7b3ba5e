import { zurichTime } from '@domain/zurichTime';
import { expect, test } from '@test/support/fixtures';
import { button, expectOnServer, expectVerdict, scanCard } from '@test/support/reservations';

test('Repeat scan', async ({ page, shop, open, camera, time }) => {
  await time.set('2027-03-13T08:00:00Z');
  const reservation = await shop.reserve({ status: 'confirmed' });
  await camera.show(reservation.qrToken);
  await open('/scan');
  await button(page, 'Confirm hand-over').click();
  camera.clear();
  await expectOnServer(shop, reservation, 'collected');
  await expect(scanCard(page)).toBeHidden();

  await time.advance(3000);
  await camera.show(reservation.qrToken);

  await expectVerdict(page, 'red', 'Already collected');
  const { history } = await shop.reservation(reservation);
  await expect(scanCard(page)).toContainText(`Today at ${zurichTime(history.at(-1).at)}`);
  await expect(button(page, 'Confirm hand-over')).toBeHidden();
});
