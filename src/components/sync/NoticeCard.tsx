import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { useShop } from '@/hooks/useShop';
import { useStoreAction } from '@/hooks/useStoreAction';
import { oncePerTap } from '@/stores/tapGuard';
import { type Notice, SHORT_RUN } from '@/sync/notices';

import { RefusedRow } from './RefusedRow';
import { StateCard } from './StateCard';
import { NOTICE_LOOKS } from './looks';

const MORE_ROWS = 20;

export function NoticeCard({ notice: { kind, step, cause, actions, actionIds } }: { notice: Notice }) {
  const { t } = useTranslation();
  const shop = useShop();
  const store = useStoreAction();
  const [added, setAdded] = useState(0);
  const count = actions.length;
  const rows = added + (kind === 'repeat' && count > SHORT_RUN ? 0 : SHORT_RUN);
  const why = t(`sync.notices.cause.${cause}`, { count });
  // The next notice moves up under the thumb, and must not go unread with a double tap.
  const dismiss = () => oncePerTap(() => store(shop.dismissNotices(actionIds)));

  return (
    <StateCard
      {...NOTICE_LOOKS[kind]}
      title={t(`sync.notices.kind.${kind}`)}
      message={kind === 'repeat' ? why : `${t(`sync.notices.did.${step}`, { count })} ${why}`}
    >
      <View>
        {actions.slice(0, rows).map((action) => (
          <View key={action.id}>
            <Divider />
            <RefusedRow action={action} goodsOut={kind === 'goodsOut'} />
          </View>
        ))}
        {count > rows && (
          <Button
            compact
            variant="plain"
            label={t('sync.notices.showMore', { count: count - rows })}
            onPress={() => setAdded(added + MORE_ROWS)}
          />
        )}
      </View>
      <Button compact variant="tint" label={t('sync.notices.dismiss')} onPress={dismiss} />
    </StateCard>
  );
}
