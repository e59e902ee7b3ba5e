import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useNotices } from '@/hooks/sync/useNotices';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useSyncStatus } from '@/hooks/useShop';
import { createStyles } from '@/hooks/useTheme';

import { NoticeCard } from './NoticeCard';
import { StateCard } from './StateCard';
import { UnreadableCard } from './UnreadableCard';
import { STATE_LOOKS, stateOf } from './looks';

/** All that stands above the waiting actions: the connection, then the notices. */
export function SyncOverview() {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const asOf = useSyncStatus((status) => status.asOf);
  const waiting = useSyncStatus((status) => status.waiting.length);
  const state = useSyncStatus(({ offline }) => stateOf(offline, waiting));
  const notices = useNotices();
  const unreadable = useSyncStatus((status) => status.unreadable.length);
  // "Everything is sent" would sound like good news above a notice.
  const onlyNotices = state === 'current' && notices.length + unreadable > 0;

  return (
    <View style={styles.stack}>
      {!onlyNotices && (
        <StateCard
          {...STATE_LOOKS[state]}
          title={t(`sync.state.${state}`)}
          subtitle={asOf === null ? undefined : t('sync.lastContact', { moment: format.moment(asOf, today) })}
          message={t(`sync.explanation.${state}`)}
        />
      )}
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      <UnreadableCard />
      {waiting > 0 && (
        <SectionTitle title={t('sync.waiting')} right={<Badge dot={false} label={String(waiting)} />} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({ stack: { gap: space.md, paddingBottom: space.md } }));
