import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import { followingInSeries } from '@domain/pickUp';
import type { PickupSlot } from '@domain/schemas/slot';
import { zurichDay } from '@domain/zurichTime';

import { useSlotsByPeriod } from './useSlotsByPeriod';

/** What "this and the following" means for a slot. One that has ended stands alone. */
export function useSeries(slot: PickupSlot) {
  const { t } = useTranslation();
  const format = useFormat();
  const { upcoming } = useSlotsByPeriod();
  const ended = !upcoming.some(({ id }) => id === slot.id);
  const following = ended ? [] : followingInSeries(slot, upcoming);
  const lastDay = zurichDay((following.at(-1) ?? slot).startsAt);

  return {
    ended,
    following,
    /** `4 slots, until Sat 03.04.2027` */
    span: t('slots.actions.seriesSpan', { count: 1 + following.length, day: format.day(lastDay) }),
  };
}
