import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/ui/Callout';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useSlot } from '@/hooks/useRecord';
import { useShopView } from '@/hooks/useShop';
import { isTodaysSlot } from '@domain/handOver';
import type { Reservation } from '@domain/schemas/reservation';

/** Warns before goods go out that were reserved for another day. */
export function OtherDayWarning({ reservations }: { reservations: readonly Reservation[] }) {
  const { t } = useTranslation();
  const slots = useShopView((view) => view.slots);
  const elsewhen = useClock((now) =>
    reservations.filter(({ slotId }) => {
      const slot = slots.get(slotId);
      return !slot || !isTodaysSlot(slot, now);
    }),
  );

  if (!elsewhen[0]) return null;
  if (reservations.length === 1) return <SlotWarning slotId={elsewhen[0].slotId} />;
  return <Callout tone="warning" message={t('reservations.otherDaySome', { count: elsewhen.length })} />;
}

function SlotWarning({ slotId }: { slotId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, record: slot } = useSlot(slotId);
  const today = useClock((now) => !!slot && isTodaysSlot(slot, now));

  if (today || state === 'loading') return null;
  return slot ? (
    <Callout tone="warning" title={t('reservations.otherDay')} message={format.slot(slot)} />
  ) : (
    <Callout tone="warning" message={t('reservations.otherDay')} />
  );
}
