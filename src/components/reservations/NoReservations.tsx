import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoReservations({ onClearFilter }: { onClearFilter?: () => void }) {
  const { t } = useTranslation();
  const kind = onClearFilter ? 'noMatch' : 'empty';
  return (
    <EmptyState
      icon={onClearFilter ? SearchX : ClipboardList}
      title={t(`reservations.${kind}.title`)}
      message={t(`reservations.${kind}.message`)}
      action={{
        variant: 'tint',
        label: t(`reservations.${kind}.action`),
        onPress: onClearFilter ?? (() => router.navigate('/slots')),
      }}
    />
  );
}
