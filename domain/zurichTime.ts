import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

/** A calendar day in Zurich, as `2027-03-07`. */
export type Day = string;
/** A time on Zurich's wall clocks, as `09:30`. */
export type WallTime = string;
/** An ISO 8601 instant, or milliseconds since 1970. */
export type Instant = string | number;

const NOON = 12 * millisecondsInHour;
const CLOCK_CHANGE_UTC = millisecondsInHour;
const SUMMER_OFFSET = 2 * millisecondsInHour;

const offsetByDay = new Map<number, number>();

/**
 * Asks for the offset alone, because `toZonedTime` passes through the phone's own zone and is an hour
 * off inside that zone's clock change. An offset holds from one 01:00 UTC to the next, and is slow to get.
 */
function offsetAt(ms: number): number {
  const day = Math.floor((ms - CLOCK_CHANGE_UTC) / millisecondsInDay);
  const offset = offsetByDay.get(day) ?? getTimezoneOffset('Europe/Zurich', day * millisecondsInDay + NOON);
  offsetByDay.set(day, offset);
  return offset;
}

export const toIso = (instant: Instant) => new Date(instant).toISOString();

function wallClock(instant: Instant): string {
  const ms = new Date(instant).getTime();
  return toIso(ms + offsetAt(ms));
}

export const zurichDay = (instant: Instant): Day => wallClock(instant).slice(0, 10);
export const zurichTime = (instant: Instant): WallTime => wallClock(instant).slice(11, 16);

/** A time that the spring change skips moves an hour on; one that autumn repeats means the first. */
export function zurichInstant(day: Day, time: WallTime): string {
  const wall = Date.parse(`${day}T${time}:00Z`);
  return toIso(wall - offsetAt(wall - SUMMER_OFFSET));
}

export const addDays = (day: Day, days: number): Day =>
  toIso(Date.parse(day) + days * millisecondsInDay).slice(0, 10);

/** The same wall-clock time some days later, whatever the clocks did in between. */
export function sameTimeDaysLater(instant: string, days: number): string {
  if (days === 0) return instant;
  const toTheMinute = zurichInstant(addDays(zurichDay(instant), days), zurichTime(instant));
  return toTheMinute.slice(0, 16) + toIso(instant).slice(16);
}

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

/** `07.03.2027` */
export const formatDay = (day: Day) => day.split('-').reverse().join('.');
