import { toIso } from '@domain/zurichTime';

import { tally } from './client';
import { serverForFile, START } from './testServer';
import { HOUR, MINUTE } from './testShop';

const server = serverForFile();
let shop;
beforeEach(async () => {
  shop = await server.openShop();
});

test.each([
  ['item', { stock: 1 }, {}, '409 out_of_stock', 0],
  ['place', { stock: 50 }, { capacity: 1 }, '409 slot_full', 49],
])('of twenty customers racing for the last %s, one wins', async (_, goods, room, refusal, stock) => {
  const [offer, slot] = [await shop.addOffer(goods), await shop.addSlot(room)];
  expect(await tally(20, () => shop.reserve(slot, offer))).toEqual({ 201: 1, [refusal]: 19 });
  expect([(await shop.readOffer(offer)).stock, (await shop.readSlot(slot)).booked]).toEqual([stock, 1]);
});

test('of two phones handing over the same reservation, one wins', async () => {
  const { id } = await shop.addReservation(await shop.addSlot(), await shop.addOffer(), {
    through: ['confirmed'],
  });
  const phones = [shop.phone, await shop.signIn()];

  const outcomes = await tally(2, (n) =>
    phones[n].post(`/reservations/${id}/transition`, { to: 'collected' }),
  );
  expect(outcomes).toEqual({ 200: 1, '409 invalid_transition': 1 });
  expect((await shop.phone.get(`/reservations/${id}`)).body.history).toHaveLength(3);
});

test('of two phones creating overlapping slots, one wins', async () => {
  const phones = [shop.phone, await shop.signIn()];
  const times = (n) => ({
    startsAt: toIso(START + n * MINUTE),
    endsAt: toIso(START + HOUR),
    repeatWeeks: 12,
  });

  expect(await tally(2, (n) => shop.planSlots(times(n), phones[n]))).toEqual({ 201: 1, '409 overlap': 1 });
  expect(await shop.list('/slots')).toHaveLength(12);
});
