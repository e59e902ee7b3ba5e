import { useTranslation } from 'react-i18next';

import { weekdayOf, type Day } from '@domain/zurichTime';

export function useCalendarNames() {
  const { t } = useTranslation();
  const months = t('format.months', { returnObjects: true });
  const weekdays = t('format.weekdays', { returnObjects: true });
  const [sunday, ...mondayToSaturday] = t('format.weekdaysShort', { returnObjects: true });
  const month = (day: Day) => `${months[new Date(day).getUTCMonth()]} ${new Date(day).getUTCFullYear()}`;

  return {
    weekdays: [...mondayToSaturday, sunday],
    month,
    day: (day: Day) =>
      t('common.calendar.day', {
        weekday: weekdays[weekdayOf(day)],
        day: new Date(day).getUTCDate(),
        month: month(day),
      }),
  };
}
