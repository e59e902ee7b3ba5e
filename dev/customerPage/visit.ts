import type { Language } from '@domain/languages';
import type { PickupSlot } from '@domain/schemas/slot';
import { formatDay, weekdayOf, zurichDay, zurichTime } from '@domain/zurichTime';
import { catalogues } from '@locales/catalogues';

import type { ShopWindow } from './shopWindow';
import { texts, type Problem } from './texts';

export const CUSTOMER_PAGE = '/dev/customer';

/** All that one showing of the page draws on. */
export interface Visit extends ShopWindow {
  language: Language;
  /** The reservations made from this browser, the newest first. */
  mine: string[];
  signal: { offline: boolean; slow: boolean };
  problem?: Problem;
  /** The form as it was sent, when it comes back with a problem. */
  typed?: Record<string, string>;
}

export function wordsFor(language: Language) {
  const { format, scanner } = catalogues[language];
  return { ...texts[language], format, verdict: scanner.verdict };
}

export function describeSlot({ startsAt, endsAt, locationLabel }: PickupSlot, language: Language) {
  const day = zurichDay(startsAt);
  const weekday = wordsFor(language).format.weekdaysShort[weekdayOf(day)];
  return `${weekday} ${formatDay(day)}, ${zurichTime(startsAt)}–${zurichTime(endsAt)} · ${locationLabel}`;
}
