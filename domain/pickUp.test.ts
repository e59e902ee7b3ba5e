import { customersDue, followingInSeries, nextPickUp } from './pickUp';

const slotOn = (day, rest = {}) => ({
  startsAt: `2027-03-${day}T08:00:00.000Z`,
  endsAt: `2027-03-${day}T10:00:00.000Z`,
  state: 'open',
  booked: 0,
  seriesId: null,
  ...rest,
});

test('the next pick-up skips a closed slot only if nobody is booked into it', () => {
  const slots = [slotOn(13), slotOn(14, { state: 'closed' }), slotOn(15, { state: 'closed', booked: 1 })];
  expect(nextPickUp(slots, Date.parse('2027-03-13T09:59:59Z'))).toBe(slots[0]);
  expect(nextPickUp(slots, Date.parse('2027-03-13T10:00:00Z'))).toBe(slots[2]);
  expect(nextPickUp(slots, Date.parse('2027-03-15T10:00:00Z'))).toBeUndefined();
});

test('only later slots of the same series follow a slot', () => {
  const weekly = [13, 20, 27].map((day) => slotOn(day, { seriesId: 'saturdays' }));
  const others = [slotOn(21), slotOn(22), slotOn(24, { seriesId: 'wednesdays' })];
  expect(followingInSeries(weekly[1], [...weekly, ...others])).toEqual([weekly[2]]);
  expect(followingInSeries(others[0], [...weekly, ...others])).toEqual([]);
});

test('a customer with two reservations is due once, and one who has collected is not', () => {
  const held = [
    ['Ana', 'pending'],
    ['Ana', 'ready'],
    ['Luca', 'confirmed'],
    ['Reto', 'collected'],
  ];
  expect(
    customersDue(held.map(([customerName, status]) => ({ customerName, customerPhone: '', status }))),
  ).toBe(2);
});
