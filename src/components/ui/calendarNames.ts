import type { Language } from '@domain/languages';

/** Any week that starts on a Monday. */
const WEEK = [1, 2, 3, 4, 5, 6, 7].map((day) => `2024-01-0${day}`);

export function calendarNames(language: Language) {
  // A 'YYYY-MM-DD' string is read as midnight UTC, so it is named in UTC too.
  const namer = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(`${language}-CH`, { ...options, timeZone: 'UTC' });
    return (day: string) => formatter.format(new Date(day));
  };
  return {
    weekdays: WEEK.map(namer({ weekday: 'short' })),
    month: namer({ month: 'long', year: 'numeric' }),
    day: namer({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
  };
}
