import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function MissingReservation() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('reservations.missing.title')}
      message={t('reservations.missing.message')}
      action={{ label: t('reservations.noMatch.action'), onPress: () => router.dismissTo('/reservations') }}
    />
  );
}
