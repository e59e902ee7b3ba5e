import { dueRappen, isTodaysSlot } from './handOver';

test('only what is not paid yet is due', () => {
  const unpaid = { paymentState: 'on_pickup', totalRappen: 1140 } as const;
  expect(dueRappen([unpaid, { paymentState: 'paid', totalRappen: 760 }, unpaid])).toBe(2280);
});

test.each([
  ['2027-03-12T22:59:00Z', false],
  ['2027-03-12T23:00:00Z', true],
  ['2027-03-13T23:30:00Z', true],
  ['2027-03-14T00:00:00Z', false],
])('at %s, whether a night market until 01:00 is today’s: %s', (now, todays) => {
  const slot = { startsAt: '2027-03-13T20:00:00.000Z', endsAt: '2027-03-14T00:00:00.000Z' };
  expect(isTodaysSlot(slot, Date.parse(now))).toBe(todays);
});
