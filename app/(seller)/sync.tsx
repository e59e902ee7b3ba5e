import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/sync/ActionRow';
import { SyncOverview } from '@/components/sync/SyncOverview';
import { TryNowButton } from '@/components/sync/TryNowButton';
import { GroupItem } from '@/components/ui/Group';
import { List } from '@/components/ui/List';
import { Screen, ScreenBannerContext } from '@/components/ui/Screen';
import { useShop, useSyncStatus } from '@/hooks/useShop';

export default function SyncScreen() {
  const { t } = useTranslation();
  const shop = useShop();
  const waiting = useSyncStatus((status) => status.waiting);

  return (
    <ScreenBannerContext value={null}>
      <Screen list title={t('sync.title')} back="/" footer={<TryNowButton />}>
        <List
          flush
          data={waiting}
          keyExtractor={({ id }) => id}
          header={<SyncOverview />}
          onRefresh={shop.tryNow}
          renderItem={({ item, index }) => (
            <GroupItem first={index === 0} last={index === waiting.length - 1}>
              <ActionRow action={item} />
            </GroupItem>
          )}
        />
      </Screen>
    </ScreenBannerContext>
  );
}
