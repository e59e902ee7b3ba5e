import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import series from '@test/cases/weekly-slots.json';

import { zurichDay, zurichInstant, zurichTime } from './zurichTime';

const reference = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Zurich',
  dateStyle: 'short',
  timeStyle: 'short',
});

test('days and times agree with the time zone database around both clock changes', () => {
  const change = fc.constantFrom(Date.parse('2027-03-28T01:00Z'), Date.parse('2027-10-31T01:00Z'));
  fc.assert(
    fc.property(change, fc.integer({ min: -3000, max: 3000 }), (changesAt, minutes) => {
      const instant = changesAt + minutes * 60_000;
      expect(`${zurichDay(instant)} ${zurichTime(instant)}`).toBe(reference.format(instant));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a skipped time moves an hour on, and a repeated one means the first', () => {
  expect(zurichInstant('2027-03-28', '02:30')).toBe('2027-03-28T01:30:00.000Z');
  expect(zurichInstant('2027-10-31', '02:30')).toBe('2027-10-31T00:30:00.000Z');
});

// A process takes its time zone when it starts.
test.each(['America/Los_Angeles', 'Pacific/Auckland'])('on a machine in %s, times stay Zurich’s', (TZ) => {
  const script = `
    const { weeklyTimes } = require('./domain/slots');
    const { zurichDay, zurichInstant, zurichTime } = require('./domain/zurichTime');
    const series = require('./test/cases/weekly-slots.json').map(({ date, start, end, repeatWeeks }) =>
      weeklyTimes({ startsAt: zurichInstant(date, start), endsAt: zurichInstant(date, end) }, repeatWeeks).map(Object.values));
    const inTheirClockChanges = ['2027-03-14T01:30Z', '2027-09-26T00:30Z'].map(zurichTime);
    console.log(JSON.stringify({ series, inTheirClockChanges, afterMidnight: zurichDay('2027-03-12T23:30Z') }));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ },
  });

  expect(JSON.parse(output)).toEqual({
    series: series.map(({ slots }) => slots),
    inTheirClockChanges: ['02:30', '02:30'],
    afterMidnight: '2027-03-13',
  });
});
