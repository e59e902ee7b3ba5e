import { type Day, formatDay, type Instant, zurichDay, zurichTime } from '@domain/zurichTime';

/** `07:12`, or `12.03.2027, 18:04` on another day. */
export function shortMoment(instant: Instant, today: Day) {
  const day = zurichDay(instant);
  return day === today ? zurichTime(instant) : `${formatDay(day)}, ${zurichTime(instant)}`;
}
