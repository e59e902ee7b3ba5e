import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { Lookup } from '@/hooks/useRecord';

/** The screen for a slot that is still loading, failed to load, or is gone. */
export function SlotUnavailable({ lookup }: { lookup: Lookup<never> }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('slots.detail.title')} back="/slots">
      {lookup.state === 'loading' && <SkeletonList />}
      {lookup.state === 'failed' && <ErrorState onRetry={lookup.retry} />}
      {lookup.state === 'missing' && (
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title={t('slots.missing.title')}
          message={t('slots.missing.message')}
          action={{ label: t('slots.missing.action'), onPress: () => router.dismissTo('/slots') }}
        />
      )}
    </Screen>
  );
}
