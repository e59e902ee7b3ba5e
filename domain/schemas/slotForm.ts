import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { LIMITS } from '../limits';
import { pasted, pastedLine, typed } from './formFields';
import { slotSchema, type NewSlots, type PickupSlot, type SlotEdit } from './slot';
import { endsAfterStart, hasEnded, weeklyTimes, type SlotTimes } from '../slots';
import { readCount, readTime } from '../typedInput';
import { addDays, zurichDay, zurichInstant, zurichTime, type Day, type WallTime } from '../zurichTime';

export const WEEKS = { min: 1, max: LIMITS.repeatWeeks };

interface Hours {
  day: Day;
  start: WallTime;
  end: WallTime;
}

/** An evening market ends at 24:00. */
const readEndTime = (text: string) => readTime(text.replace(/^\s*24(?=\D*(00)?\D*$)/, '00'));

const fieldsSchema = z.object({
  locationLabel: pastedLine.pipe(slotSchema.shape.locationLabel),
  note: pasted.pipe(slotSchema.shape.note),
  day: z.string(),
  start: typed(readTime),
  end: typed(readEndTime),
  capacity: typed((text) => readCount(text, LIMITS.capacity)),
  repeatWeeks: typed((text) => readCount(text, WEEKS)),
});

/** The editor's fields, as typed. */
export type SlotForm = z.input<typeof fieldsSchema>;
export type SlotPlan = Required<NewSlots>;

const hoursOf = ({ startsAt, endsAt }: SlotTimes): Hours => ({
  day: zurichDay(startsAt),
  start: zurichTime(startsAt),
  end: zurichTime(endsAt),
});

export const formOfSlot = (slot: PickupSlot): SlotForm => ({
  ...hoursOf(slot),
  capacity: String(slot.capacity),
  locationLabel: slot.locationLabel,
  note: slot.note,
  repeatWeeks: '1',
});

export const newSlotForm = (today: Day, locationLabel: string): SlotForm => ({
  day: addDays(today, 1),
  start: '09:00',
  end: '11:00',
  capacity: '20',
  locationLabel,
  note: '',
  repeatWeeks: '1',
});

/** A slot keeps its exact instants where their fields are untouched, and its nights if it spans any. */
function timesOf({ day, start, end }: Hours, original?: SlotTimes): SlotTimes {
  const endingAfter = (nights: number) => zurichInstant(addDays(day, nights), end);
  const times = { startsAt: zurichInstant(day, start), endsAt: endingAfter(end === '00:00' ? 1 : 0) };
  if (!original) return times;

  const was = hoursOf(original);
  if (day === was.day && start === was.start) times.startsAt = original.startsAt;
  if (end > start === was.end > was.start) {
    const nights = (Date.parse(zurichDay(original.endsAt)) - Date.parse(was.day)) / millisecondsInDay;
    times.endsAt = day === was.day && end === was.end ? original.endsAt : endingAfter(nights);
  }
  return times;
}

/** Turns the fields into a plan, for a new slot or for `original`. Each message is the code of a problem. */
export const slotFormSchema = (now: number, original?: SlotTimes) =>
  fieldsSchema.transform(({ day, start, end, ...rest }, context): SlotPlan => {
    const refuse = (field: keyof Hours, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const hours = { day, start, end };
    const times = timesOf(hours, original);
    const weeks = weeklyTimes(times, rest.repeatWeeks).map(hoursOf);

    for (const field of ['start', 'end'] as const) {
      const skippedIn = weeks.findIndex((week) => week[field] !== hours[field]);
      if (skippedIn >= 0) refuse(field, skippedIn === 0 ? 'skipped' : 'skipped_later');
    }
    if (context.issues.length > 0) return z.NEVER;

    if (!endsAfterStart(times)) refuse('end', 'not_after_start');
    // A seller who packs up early may end a slot in the past, but not move it there.
    else if (hasEnded(times, now) && times.startsAt !== original?.startsAt) refuse('end', 'in_the_past');
    return { ...times, ...rest };
  });

/** Only what the seller changed, so that saving undoes nothing that another phone did meanwhile. */
export function changesTo(original: PickupSlot, plan: SlotPlan): SlotEdit {
  const { startsAt, endsAt, capacity, locationLabel, note } = plan;
  return {
    // Together, or an end could meet the start of another day.
    ...((startsAt !== original.startsAt || endsAt !== original.endsAt) && { startsAt, endsAt }),
    ...(capacity !== original.capacity && { capacity }),
    ...(locationLabel !== original.locationLabel && { locationLabel }),
    ...(note !== original.note && { note }),
  };
}

/** Whether customers would have to come at another time or to another place. */
export const movesPickUp = (edit: SlotEdit) => 'startsAt' in edit || 'locationLabel' in edit;
