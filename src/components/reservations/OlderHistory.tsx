import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { ReservationRows } from '@/hooks/reservations/useReservationList';
import { createStyles } from '@/hooks/useTheme';
import { formatDay } from '@domain/zurichTime';

/** The end of the list while the server may have older reservations than those shown. */
export function OlderHistory({
  before,
  unreachable,
  loading,
  loadMore,
}: NonNullable<ReservationRows['older']>) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().end}>
      {unreachable && (
        <Callout icon={CloudOff} message={t('reservations.older.offline', { day: formatDay(before) })}>
          <Button compact variant="ink" label={t('common.retry')} busy={loading} onPress={loadMore} />
        </Callout>
      )}
      {!unreachable && loading && <SkeletonList rows={1} />}
      {!unreachable && !loading && (
        <Button variant="plain" label={t('reservations.older.show')} onPress={loadMore} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({ end: { paddingTop: space.md } }));
