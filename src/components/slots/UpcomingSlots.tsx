import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useSlotsByPeriod } from '@/hooks/slots/useSlotsByPeriod';

import { SlotList } from './SlotList';

export function UpcomingSlots() {
  const { t } = useTranslation();

  return (
    <SlotList
      slots={useSlotsByPeriod().upcoming}
      empty={
        <EmptyState
          icon={CalendarClock}
          title={t('slots.list.noUpcoming.title')}
          message={t('slots.list.noUpcoming.message')}
          action={{
            label: t('slots.list.noUpcoming.action'),
            icon: Plus,
            onPress: () => router.navigate('/slots/new'),
          }}
        />
      }
    />
  );
}
