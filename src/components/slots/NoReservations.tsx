import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useClock } from '@/hooks/useClock';
import type { PickupSlot } from '@domain/schemas/slot';
import { slotStateAt } from '@domain/slots';

export function NoReservations({ slot }: { slot: PickupSlot }) {
  const { t } = useTranslation();
  const open = useClock((now) => slotStateAt(slot, now) === 'open');

  return open ? (
    <EmptyState
      icon={ClipboardList}
      title={t('slots.detail.none.title')}
      message={t('slots.detail.none.message')}
    />
  ) : (
    <EmptyState icon={ClipboardList} tone="neutral" title={t('slots.detail.none.closed')} />
  );
}
