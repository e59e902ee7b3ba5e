import { minutesInDay, minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { hasEnded, type SlotTimes } from './slots';

export type Countdown =
  | { phase: 'days'; days: number; hours: number }
  | { phase: 'hours'; hours: number; minutes: number }
  | { phase: 'minutes'; minutes: number; seconds: number }
  | { phase: 'ongoing' }
  | { phase: 'ended' };

/** Minutes round up, so that 89 min 30 s reads 1 h 30 min. */
export function countdownTo(slot: SlotTimes, now: number): Countdown {
  if (hasEnded(slot, now)) return { phase: 'ended' };

  const seconds = differenceInSeconds(slot.startsAt, now, { roundingMethod: 'ceil' });
  if (seconds <= 0) return { phase: 'ongoing' };
  if (seconds < secondsInHour) {
    return {
      phase: 'minutes',
      minutes: Math.floor(seconds / secondsInMinute),
      seconds: seconds % secondsInMinute,
    };
  }

  const minutes = Math.ceil(seconds / secondsInMinute);
  const days = Math.floor(minutes / minutesInDay);
  const hours = Math.floor((minutes % minutesInDay) / minutesInHour);
  return days > 0
    ? { phase: 'days', days, hours }
    : { phase: 'hours', hours, minutes: minutes % minutesInHour };
}
