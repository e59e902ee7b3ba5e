import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useRefreshing } from '@/hooks/useRefreshing';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { showToast } from '@/stores/toasts';

export function TryNowButton() {
  const { t } = useTranslation();
  const shop = useShop();
  const needed = useSyncStatus(({ offline, waiting }) => offline || waiting.length > 0);
  const { refreshing, refresh } = useRefreshing(async () => {
    await shop.tryNow();
    const { offline, waiting, refused } = shop.status.getState();
    if (offline) showToast({ text: t('sync.stillOffline'), tone: 'info' });
    else if (waiting.length + refused.length === 0) showToast({ text: t('sync.state.current') });
  });
  return (
    <Button
      label={t('sync.tryNow')}
      variant={needed ? 'primary' : 'tint'}
      icon={RefreshCw}
      busy={refreshing}
      onPress={refresh}
    />
  );
}
