import typedInput from '@test/cases/typed-input.json';
import series from '@test/cases/weekly-slots.json';

import { changesTo, formOfSlot, movesPickUp, newSlotForm, slotFormSchema } from './slotForm';
import { weeklyTimes } from '../slots';
import { zurichTime } from '../zurichTime';

const NOW = Date.parse('2027-03-13T09:30:00Z');
const ongoing = {
  startsAt: '2027-03-13T08:00:20.500Z',
  endsAt: '2027-03-13T10:00:20.500Z',
  capacity: 20,
  locationLabel: 'Farm shop',
  note: '',
};

const read = (typed, original?) =>
  slotFormSchema(NOW, original).safeParse({
    ...(original ? formOfSlot(original) : newSlotForm('2027-03-13', 'Farm shop')),
    ...typed,
  });
const problems = (typed, original?) =>
  read(typed, original).error?.issues.map(({ path, message }) => `${path}: ${message}`);
const changes = (typed, original = ongoing) => changesTo(original, read(typed, original).data);

test.each(typedInput.time)('a start typed as “%s” means %s', (start, meaning) => {
  const { data } = read({ start, end: '20' });
  expect(data ? zurichTime(data.startsAt) : null).toBe(meaning);
});

test.each(series)(
  'a series from $date keeps its wall-clock times',
  ({ date, start, end, repeatWeeks, slots }) => {
    const { data } = read({ day: date, start, end, repeatWeeks: String(repeatWeeks) });
    expect(weeklyTimes(data, data.repeatWeeks).map(Object.values)).toEqual(slots);
  },
);

test.each(['24', '24:00', '2400', '24 h', '0:00'])(
  'an end typed as “%s” is that evening’s midnight',
  (end) => {
    expect(read({ start: '18', end }).data.endsAt).toBe('2027-03-14T23:00:00.000Z');
  },
);

test.each([
  [{ end: '9' }, 'end: not_after_start'],
  [{ start: '14', end: '2' }, 'end: not_after_start'],
  [{ end: '24:30' }, 'end: no_such_time'],
  [{ day: '2027-03-13', end: '10:30' }, 'end: in_the_past'],
  [{ day: '2027-03-28', start: '2:30', end: '3:15' }, 'start: skipped'],
  [{ day: '2027-03-28', start: '1', end: '2' }, 'end: skipped'],
  [{ day: '2027-03-21', start: '2:30', repeatWeeks: '2' }, 'start: skipped_later'],
  [{ capacity: '501' }, 'capacity: too_large'],
  [{ repeatWeeks: '13' }, 'repeatWeeks: too_large'],
])('%j is refused with %s', (typed, problem) => {
  expect(problems(typed)).toEqual([problem]);
});

test('an edit holds only what the seller changed', () => {
  expect(changes({ start: '9', locationLabel: ' Farm shop ' })).toEqual({});
  expect(changes({ capacity: '25' })).toEqual({ capacity: 25 });
  expect(movesPickUp(changes({ capacity: '25', note: 'Ring the bell' }))).toBe(false);
  expect(movesPickUp(changes({ locationLabel: 'Barn' }))).toBe(true);
  expect(movesPickUp(changes({ end: '12' }))).toBe(true);
});

test('a slot can be ended early, but not moved into the past', () => {
  expect(changes({ end: '10:15' })).toEqual({
    startsAt: ongoing.startsAt,
    endsAt: '2027-03-13T09:15:00.000Z',
  });
  expect(problems({ start: '7', end: '8' }, ongoing)).toEqual(['end: in_the_past']);
});

test('a slot that runs past midnight still does after an edit', () => {
  const night = { ...ongoing, startsAt: '2027-03-13T21:00:00.000Z', endsAt: '2027-03-14T00:00:00.000Z' };
  expect(changes({ note: 'Bring a torch' }, night)).toEqual({ note: 'Bring a torch' });
  expect(changes({ day: '2027-03-20' }, night)).toEqual({
    startsAt: '2027-03-20T21:00:00.000Z',
    endsAt: '2027-03-21T00:00:00.000Z',
  });
});
