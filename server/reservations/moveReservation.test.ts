import { STATUSES } from '@domain/statusTable';
import { toIso } from '@domain/zurichTime';
import { outcome } from '@test/server/client';
import { serverForFile, START } from '@test/server/testServer';
import { MINUTE } from '@test/server/testShop';

const server = serverForFile();
const SLOT_END = START + 10 * MINUTE;
let shop, slot, offer;
beforeEach(async () => {
  shop = await server.openShop();
  slot = await shop.addSlot({ startsAt: toIso(START), endsAt: toIso(SLOT_END) });
  offer = await shop.addOffer({ stock: 7 });
});

const WAY_TO = {
  pending: [],
  confirmed: ['confirmed'],
  ready: ['confirmed', 'ready'],
  collected: ['confirmed', 'collected'],
  cancelled: ['cancelled'],
  no_show: ['confirmed', 'ready', 'no_show'],
};
const ALLOWED = [
  'pending → confirmed',
  'pending → cancelled',
  'confirmed → ready',
  'confirmed → collected',
  'confirmed → cancelled',
  'ready → collected',
  'ready → no_show',
];
const PAIRS = STATUSES.flatMap((from) => STATUSES.map((to) => `${from} → ${to}`));

async function tryPair(pair) {
  const [from, to] = pair.split(' → ');
  let before = await shop.addReservation(slot, offer, { quantity: 2 });
  server.clock.time = SLOT_END;
  for (const step of WAY_TO[from]) before = (await shop.move(before, step)).body;
  expect(before.status).toBe(from);

  const answer = await shop.move(before, to);
  const { body: after } = await shop.phone.get(`/reservations/${before.id}`);
  const held = [(await shop.readOffer(offer)).stock, (await shop.readSlot(slot)).booked];
  expect(held).toEqual(after.status === 'cancelled' ? [7, 0] : [5, 1]);
  return { from, to, before, answer, after };
}

test.each(ALLOWED)('%s is done and recorded', async (pair) => {
  const { from, to, before, answer, after } = await tryPair(pair);
  const change = { from, to, at: toIso(SLOT_END), by: 'seller', reason: to === 'cancelled' ? 'Hail' : null };
  expect(after).toEqual({ ...before, status: to, history: [...before.history, change] });
  expect([answer.status, answer.body]).toEqual([200, after]);
});

test.each(PAIRS.filter((pair) => !ALLOWED.includes(pair)))('%s is refused with the record', async (pair) => {
  const { before, answer, after } = await tryPair(pair);
  expect([outcome(answer), answer.body.record, after]).toEqual(['409 invalid_transition', before, before]);
});

test('no-show waits for the slot’s end by the server’s clock, whatever the phone says', async () => {
  const reservation = await shop.addReservation(slot, offer, { through: WAY_TO.ready });
  server.clock.time = SLOT_END - 1;
  expect(outcome(await shop.move(reservation, 'no_show', { at: '2099-01-01T00:00:00Z' }))).toBe(
    '409 invalid_transition',
  );
  server.clock.time = SLOT_END;
  expect(outcome(await shop.move(reservation, 'no_show', { at: '1970-01-01T00:00:00Z' }))).toBe('200');
});

test.each([
  ['2027-03-05T09:04:00.250+01:00', START + 4 * MINUTE + 250],
  ['0001-01-01T00:00:00Z', START],
  ['1970-01-01T00:00:00Z', START],
  ['2099-01-01T00:00:00Z', SLOT_END],
])('a move made at %s is held between the last entry and now', async (at, recorded) => {
  const reservation = await shop.addReservation(slot, offer);
  server.clock.time = SLOT_END;
  expect((await shop.move(reservation, 'confirmed', { at })).body.history[1].at).toBe(toIso(recorded));
});

test.each([undefined, null, '  '])('the seller cannot cancel with the reason %j', async (reason) => {
  const { status, body } = await shop.move(await shop.addReservation(slot, offer), 'cancelled', { reason });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['reason']]);
});

test('the customer cancels without a reason, but not once the goods are ready', async () => {
  const cancel = ({ id }) =>
    server.operator.with({ 'Content-Type': 'application/json' }).post(`/operator/reservations/${id}/cancel`);
  const { body } = await cancel(await shop.addReservation(slot, offer));
  expect(body.history.at(-1)).toMatchObject({ to: 'cancelled', by: 'customer', reason: null });
  expect((await server.operator.get(`/operator/reservations/${body.id}`)).body).toEqual(body);

  const ready = await shop.addReservation(slot, offer, { through: WAY_TO.ready });
  expect(outcome(await cancel(ready))).toBe('409 invalid_transition');
});

test.each([
  ['exactly', {}, 12_000],
  ['never past 9,999', { stock: 9999 }, 9_999_000],
  ['not into an unlimited stock', { stock: null }, null],
  ['not into another unit', { unit: 'piece', stock: 4 }, 4000],
])('cancelled kilos go back %s', async (_, edit, stockThousandths) => {
  const cheese = await shop.addOffer({ unit: 'kg', stock: 12 });
  const reservation = await shop.addReservation(slot, cheese, { quantity: 0.35 });
  await shop.phone.put(`/offers/${cheese.id}`, edit);
  await shop.move(reservation, 'cancelled');
  expect(await shop.readOffer(cheese)).toMatchObject({ stockThousandths });
});
