import type { TFunction } from 'i18next';

import type { Language } from '@domain/languages';
import { formatChf } from '@domain/money';
import { fromThousandths, toThousandths, type Unit } from '@domain/quantity';
import type { ReservationItem } from '@domain/schemas/reservation';
import type { SlotTimes } from '@domain/slots';
import {
  addDays,
  type Day,
  formatDay,
  type Instant,
  weekdayOf,
  zurichDay,
  zurichTime,
} from '@domain/zurichTime';
import { catalogues } from '@locales/catalogues';

/** How amounts, quantities and Zurich's dates read in one language. */
export function createFormats(language: Language, t: TFunction) {
  const words = catalogues[language].format;

  const money = (rappen: number) => formatChf(rappen, language);
  const weekday = (day: Day) => words.weekdaysShort[weekdayOf(day)] ?? '';
  const shortDay = (day: Day) => `${weekday(day)} ${formatDay(day)}`;
  const hours = (slot: SlotTimes) => `${zurichTime(slot.startsAt)}–${zurichTime(slot.endsAt)}`;

  function relativeDay(day: Day, today: Day) {
    if (day === today) return words.today;
    if (day === addDays(today, 1)) return words.tomorrow;
    return day === addDays(today, -1) ? words.yesterday : shortDay(day);
  }

  function quantity(amount: number, unit: Unit) {
    switch (unit) {
      case 'piece':
        return String(amount);
      case 'kg':
        return `${amount} kg`;
      case '100g':
        return `${fromThousandths(toThousandths(amount) * 100)} g`;
      default:
        return t(`format.quantity.${unit}`, { count: amount, amount });
    }
  }

  return {
    /** `CHF 1’250.00` */
    money,
    /** `CHF 32.50 / kg` */
    price: (rappen: number, unit: Unit) => `${money(rappen)} / ${words.unit[unit]}`,
    /** `2`, `0.35 kg`, `250 g`, `2 bunches` */
    quantity,
    /** `2 × Sourdough loaf`, `0.35 kg Alp cheese` */
    item: (item: Pick<ReservationItem, 'quantity' | 'unit' | 'nameSnapshot'>) =>
      `${quantity(item.quantity, item.unit)}${item.unit === 'piece' ? ' ×' : ''} ${item.nameSnapshot}`,
    /** `Sat` */
    weekday,
    /** `Sat 13.03.2027` */
    day: shortDay,
    /** `Saturday, 13.03.2027` */
    longDay: (day: Day) => `${words.weekdays[weekdayOf(day)]}, ${formatDay(day)}`,
    /** `Today`, or `Sat 13.03.2027` beyond yesterday and tomorrow */
    relativeDay,
    /** `March 2027` */
    month: (day: Day) => `${words.months[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`,
    /** `09:00–11:00` */
    hours,
    /** `Sat 13.03.2027, 09:00–11:00` */
    slot: (slot: SlotTimes) => `${shortDay(zurichDay(slot.startsAt))}, ${hours(slot)}`,
    /** `Today at 09:14` */
    moment: (instant: Instant, today: Day) =>
      t('format.dayAtTime', { day: relativeDay(zurichDay(instant), today), time: zurichTime(instant) }),
  };
}

export type Formats = ReturnType<typeof createFormats>;
