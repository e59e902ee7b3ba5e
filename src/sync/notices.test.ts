import { HOUR } from '@test/server/testShop';
import { marketForFile } from '@test/sync/market';
import { failing } from '@test/sync/phone';

import { noticesFrom } from './notices';

const openStall = marketForFile();

async function withoutSignal(wish?) {
  const stall = await openStall(wish);
  const { phone } = stall;
  phone.network = failing;
  async function notices() {
    await stall.reconnect();
    return noticesFrom(phone.status.refused, phone.view.reservations);
  }
  const told = async () =>
    (await notices()).map(({ kind, step, cause, actions }) => `${kind}: ${actions.length} ${step}, ${cause}`);
  return { ...stall, notices, told };
}

test('goods that went out get a notice each, ahead of all others', async () => {
  const { world, seller, phone, reservations, told } = await withoutSignal({ count: 5 });
  const [packed, ...handedOver] = reservations;
  await phone.shop.move([packed], 'ready');
  await phone.shop.move(handedOver, 'collected');

  await seller.customerCancels(packed);
  await seller.customerCancels(handedOver[0]);
  await seller.move(handedOver[1], 'cancelled');
  await seller.move(handedOver[2], 'collected');
  await seller.move(handedOver[3], 'ready');
  await world.pass(4 * HOUR);
  await seller.move(handedOver[3], 'no_show');

  expect(await told()).toEqual([
    'goodsOut: 1 collected, customerCancelled',
    'goodsOut: 1 collected, cancelled',
    'goodsOut: 1 collected, collected',
    'goodsOut: 1 collected, no_show',
    'overruled: 1 ready, customerCancelled',
  ]);
});

test('harmless repeats share one notice, but one that was cancelled since is not harmless', async () => {
  const { seller, phone, reservations, told } = await withoutSignal({ count: 12, status: 'pending' });
  await phone.shop.move(reservations, 'confirmed');
  for (const reservation of reservations) await seller.move(reservation, 'confirmed');
  await seller.move(reservations[0], 'collected');
  await seller.customerCancels(reservations[1]);

  expect(await told()).toEqual(['overruled: 1 confirmed, customerCancelled', 'repeat: 11 confirmed, repeat']);
});

test('a long run shares one notice, which tells of the last step and dismisses them all', async () => {
  const { seller, phone, reservations, notices, told } = await withoutSignal({ count: 6 });
  for (const to of ['ready', 'collected']) await phone.shop.move(reservations, to);
  for (const reservation of reservations) await seller.move(reservation, 'cancelled');
  expect(await told()).toEqual(['goodsOut: 6 collected, cancelled']);

  await phone.shop.dismissNotices((await notices())[0].actionIds);
  expect(phone.disk.actions()).toEqual([]);
});

test('every kind of action has its cause', async () => {
  const { world, seller, phone, first, slot, told } = await withoutSignal();
  const doomed = await seller.addOffer();
  const early = await seller.reserve({ status: 'ready', slot: await seller.addSlot() });
  await phone.shop.move([first], 'cancelled', { reason: 'Hail' });
  await phone.shop.move([early], 'no_show');
  await phone.shop.setSlotState([slot], 'open');
  await phone.shop.setOfferStatus(doomed, 'paused');
  await phone.shop.saveSettings({ defaultLocation: 'x'.repeat(500) });

  await seller.move(first, 'ready');
  await seller.api.delete(`/offers/${doomed.id}`);
  await world.pass(4 * HOUR);

  expect(await told()).toEqual([
    'overruled: 1 cancelled, ready',
    'overruled: 1 no_show, tooEarly',
    'overruled: 1 open, slotEnded',
    'overruled: 1 paused, gone',
    'overruled: 1 settings, declined',
  ]);
});

test('a notice reads the same after signing out and in', async () => {
  const { seller, phone, first, told } = await withoutSignal();
  await phone.shop.move([first], 'collected');
  await seller.customerCancels(first);
  const before = await told();
  await phone.account.signOut();
  await phone.signIn(seller);
  expect(await told()).toEqual(before);
});
