import { toIso } from '@domain/zurichTime';

import { createReminderKeeper, planReminders } from './reminders';
import { byId } from '../cache/workingSet';

const MINUTE = 60_000;
const now = Date.parse('2027-03-13T06:00:00Z');
const slotIn = (minutes) => ({ id: `in-${minutes}`, state: 'open', startsAt: toIso(now + minutes * MINUTE) });
const plan = (slots, offset = 0) =>
  planReminders(byId(slots), { now, offset, describe: () => ({ title: 'Soon', body: 'Bern' }) });

test('the soonest 64 slots get a reminder, except one that starts within 30 minutes', () => {
  const slots = Array.from({ length: 70 }, (_, index) => slotIn(30 + index)).reverse();
  expect(plan(slots).map(({ at }) => (at - now) / MINUTE)).toEqual(
    Array.from({ length: 64 }, (_, index) => index + 1),
  );
});

test('a phone whose clock is ten minutes slow still rings on time', () => {
  expect(plan([slotIn(90)], 10 * MINUTE)).toMatchObject([{ at: now + 50 * MINUTE }]);
});

test('a refused reminder holds up no other, and only it is scheduled again', async () => {
  const schedule = jest.fn().mockRejectedValueOnce(new Error('Refused'));
  const keep = createReminderKeeper({ schedule, withdrawAllBut: async () => {} });
  await keep(plan([slotIn(60), slotIn(90)]));
  await keep(plan([slotIn(60), slotIn(90)]));
  expect(schedule.mock.calls.map(([, { id }]) => id)).toEqual(['in-60', 'in-90', 'in-60']);
});
