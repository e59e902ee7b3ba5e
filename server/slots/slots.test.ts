import { slotSchema } from '@domain/schemas/slot';
import { zurichInstant } from '@domain/zurichTime';
import { outcome } from '@test/server/client';
import { serverForFile } from '@test/server/testServer';
import { MINUTE } from '@test/server/testShop';

const server = serverForFile();
let shop;
beforeEach(async () => {
  shop = await server.openShop();
});

const on = (day, start, end) => ({ startsAt: zurichInstant(day, start), endsAt: zurichInstant(day, end) });
const saturday = (start, end) => on('2027-03-06', start, end);
const edit = ({ id }, change) => shop.phone.put(`/slots/${id}`, change);

test('twelve Saturdays are planned in one step, as one open series', async () => {
  const { status, body } = await shop.planSlots({ ...saturday('09:00', '11:00'), repeatWeeks: 12 });
  const [first] = body.items;
  expect([status, body.items.length]).toEqual([201, 12]);
  expect(first).toEqual({ ...slotSchema.parse(first), seriesId: expect.any(String) });
  expect(body.items.at(-1)).toMatchObject({
    ...on('2027-05-22', '09:00', '11:00'),
    seriesId: first.seriesId,
    state: 'open',
  });
  expect(await shop.list('/slots')).toEqual(body.items);
});

test('a repeat that starts in the hour that spring skips keeps its length', async () => {
  const { body } = await shop.planSlots({ ...on('2027-03-21', '02:30', '03:15'), repeatWeeks: 2 });
  expect(body.items[1]).toMatchObject(on('2027-03-28', '03:30', '04:15'));
});

test('an overlap in any week refuses the whole series and names the slot in the way', async () => {
  const inTheWay = await shop.addSlot(on('2027-03-20', '09:00', '11:00'));
  const { body } = await shop.planSlots({ ...saturday('10:00', '12:00'), repeatWeeks: 4 });
  expect(body).toMatchObject({ code: 'overlap', record: inTheWay });
  expect(await shop.list('/slots')).toEqual([inTheWay]);
});

test('slots may touch, but cannot be moved into each other', async () => {
  const early = await shop.addSlot(saturday('09:00', '11:00'));
  const late = await shop.addSlot(saturday('11:00', '13:00'));
  expect((await edit(early, saturday('09:00', '11:01'))).body).toMatchObject({
    code: 'overlap',
    record: late,
  });
  expect((await edit(early, saturday('10:00', '11:00'))).body).toEqual({
    ...early,
    ...saturday('10:00', '11:00'),
  });
});

test.each([
  ['ends before it starts', saturday('11:00', '09:00'), 'invalid'],
  ['is over', on('2027-03-05', '07:00', '09:00'), 'in_the_past'],
  [
    'runs into its own repeat',
    { ...saturday('09:00', '11:00'), endsAt: '2027-03-14T08:00:00Z', repeatWeeks: 2 },
    'too_large',
  ],
])('a new slot that %s is refused', async (_, wish, code) => {
  expect((await shop.planSlots(wish)).body.fields).toEqual({ endsAt: code });
});

test('a start moved past the end is refused', async () => {
  const slot = await shop.addSlot();
  expect((await edit(slot, { startsAt: slot.endsAt })).body.fields).toEqual({ endsAt: 'invalid' });
});

test('a slot that has ended reads as closed and cannot be opened', async () => {
  const slot = await shop.addSlot(on('2027-03-05', '08:00', '09:10'));
  server.clock.time += 10 * MINUTE;

  const closed = { ...slot, state: 'closed' };
  expect(await shop.list('/slots')).toEqual([closed]);
  expect((await edit(slot, { state: 'open' })).body).toMatchObject({ code: 'slot_ended', record: closed });
  expect((await edit(slot, { state: 'closed' })).body).toEqual(closed);
});

test('closing keeps the reservations, and the capacity cannot drop below them', async () => {
  const [slot, offer] = [await shop.addSlot(), await shop.addOffer()];
  await Promise.all([1, 2, 3].map(() => shop.addReservation(slot, offer)));

  expect((await edit(slot, { state: 'closed' })).body).toMatchObject({ state: 'closed', booked: 3 });
  expect(await shop.list(`/reservations?slotId=${slot.id}`)).toHaveLength(3);
  expect(outcome(await edit(slot, { capacity: 2 }))).toBe('409 below_booked');
  expect((await edit(slot, { capacity: 3 })).body).toMatchObject({ state: 'closed', capacity: 3 });
});

test('“this and the following” are deleted together, or not at all if one ever had a reservation', async () => {
  const series = (await shop.planSlots({ ...saturday('09:00', '11:00'), repeatWeeks: 5 })).body.items;
  const single = await shop.addSlot(on('2027-06-01', '09:00', '11:00'));
  await shop.addReservation(series[2], await shop.addOffer(), { through: ['cancelled'] });

  const refused = await shop.phone.delete(`/slots/${series[1].id}?following=true`);
  expect(refused.body).toMatchObject({ code: 'slot_reserved', record: series[2] });
  expect(outcome(await shop.phone.delete(`/slots/${series[3].id}?following=true`))).toBe('204');
  expect(outcome(await shop.phone.delete(`/slots/${series[0].id}`))).toBe('204');
  expect(await shop.list('/slots')).toEqual([series[1], series[2], single]);
});
