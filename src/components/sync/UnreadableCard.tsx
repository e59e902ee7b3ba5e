import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useShop, useSyncStatus } from '@/hooks/useShop';
import { useStoreAction } from '@/hooks/useStoreAction';
import { QUEUE_FOLDER } from '@/sync/queue/queue';

import { StateCard } from './StateCard';
import { NOTICE_LOOKS } from './looks';

export function UnreadableCard() {
  const { t } = useTranslation();
  const shop = useShop();
  const store = useStoreAction();
  const names = useSyncStatus((status) => status.unreadable);
  if (names.length === 0) return null;

  const count = names.filter((name) => name.startsWith(QUEUE_FOLDER)).length;
  return (
    <StateCard
      {...NOTICE_LOOKS.overruled}
      title={t('sync.unreadable.title')}
      message={count > 0 ? t('sync.unreadable.actions', { count }) : t('sync.unreadable.other')}
    >
      <Button
        compact
        variant="tint"
        label={t('sync.notices.dismiss')}
        onPress={() => void store(shop.dismissUnreadable())}
      />
    </StateCard>
  );
}
