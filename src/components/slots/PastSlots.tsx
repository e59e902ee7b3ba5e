import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useOlderSlots } from '@/hooks/slots/useOlderSlots';
import { useSlotsByPeriod } from '@/hooks/slots/useSlotsByPeriod';

import { SlotList } from './SlotList';

/** The last two weeks come from the cache, and the rest from the server. */
export function PastSlots() {
  const { t } = useTranslation();
  const { past } = useSlotsByPeriod();
  const { slots, hasMore, loading, failed, load } = useOlderSlots();

  let rest = null;
  if (failed) rest = <ErrorState title={t('slots.list.olderFailed')} retrying={loading} onRetry={load} />;
  else if (loading) rest = <SkeletonList rows={2} />;
  else if (hasMore) rest = <Button variant="tint" label={t('slots.list.older')} onPress={load} />;

  return (
    <SlotList
      ended
      slots={[...past, ...slots]}
      footer={rest}
      empty={
        rest ?? (
          <EmptyState
            icon={CalendarCheck}
            title={t('slots.list.noPast.title')}
            message={t('slots.list.noPast.message')}
          />
        )
      }
    />
  );
}
