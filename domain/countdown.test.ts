import { countdownTo } from './countdown';

const slot = { startsAt: '2027-03-13T08:00:00.000Z', endsAt: '2027-03-13T10:00:00.000Z' };

test.each([
  ['2027-03-11T05:00:00Z', { phase: 'days', days: 2, hours: 3 }],
  ['2027-03-12T08:00:30Z', { phase: 'days', days: 1, hours: 0 }],
  ['2027-03-13T06:30:30Z', { phase: 'hours', hours: 1, minutes: 30 }],
  ['2027-03-13T07:00:00Z', { phase: 'hours', hours: 1, minutes: 0 }],
  ['2027-03-13T07:00:01Z', { phase: 'minutes', minutes: 59, seconds: 59 }],
  ['2027-03-13T07:59:59.500Z', { phase: 'minutes', minutes: 0, seconds: 1 }],
  ['2027-03-13T08:00:00Z', { phase: 'ongoing' }],
  ['2027-03-13T10:00:00Z', { phase: 'ended' }],
])('at %s the countdown is %j', (now, expected) => {
  expect(countdownTo(slot, Date.parse(now))).toEqual(expected);
});
