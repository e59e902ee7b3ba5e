import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useNotices } from '@/hooks/sync/useNotices';
import { useToday } from '@/hooks/useClock';
import { useSyncStatus } from '@/hooks/useShop';

import { NOTICE_LOOKS, STATE_LOOKS, stateOf } from './looks';
import { shortMoment } from './shortMoment';

/** Shows while the backend is not answering, actions are late or notices wait, and leads to the Sync screen. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  // Only actions that are late count, so that nothing flashes on a good connection.
  const state = useSyncStatus(({ offline, toSync }) => stateOf(offline, toSync.size));
  const asOf = useSyncStatus((status) => (status.offline ? status.asOf : null));
  const waiting = useSyncStatus((status) => (state === 'current' ? 0 : status.waiting.length));
  const unreadable = useSyncStatus((status) => status.unreadable.length > 0);
  const notices = useNotices();

  const count = notices.length + Number(unreadable);
  const noticeCount = t('sync.banner.notices', { count });
  const open = () => router.navigate('/sync');

  if (state !== 'current') {
    const details = [
      asOf !== null && t('sync.banner.asOf', { time: shortMoment(asOf, today) }),
      waiting > 0 && t('sync.banner.toSync', { count: waiting }),
      count > 0 && noticeCount,
    ];
    return (
      <Banner
        {...STATE_LOOKS[state]}
        title={t(`sync.state.${state}`)}
        detail={details.filter(Boolean).join(' · ')}
        onPress={open}
      />
    );
  }
  if (count === 0) return null;

  const kind = notices[0]?.kind;
  return (
    <Banner
      {...(kind ? NOTICE_LOOKS[kind] : NOTICE_LOOKS.overruled)}
      title={noticeCount}
      detail={kind ? t(`sync.notices.kind.${kind}`) : t('sync.unreadable.title')}
      onPress={open}
    />
  );
}
