import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallButton } from '@/components/reservations/CallButton';
import { StatusBadge } from '@/components/reservations/StatusBadge';
import { Text } from '@/components/ui/Text';
import { useActionReservation } from '@/hooks/sync/useActionReservation';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { RefusedAction } from '@/sync/queue/pendingAction';

import { ActionRow } from './ActionRow';

/** A refused action with the status that holds now. Where goods went out, it adds their value and a call. */
export function RefusedRow({ action, goodsOut }: { action: RefusedAction; goodsOut: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const reservation = useActionReservation(action);
  if (!reservation) return <ActionRow action={action} />;

  return (
    <ActionRow action={action} control={goodsOut && <CallButton iconOnly customer={reservation} />}>
      {goodsOut && (
        <View style={styles.line}>
          <Text variant="subheading">{format.money(reservation.totalRappen)}</Text>
          <Text variant="caption" tone="muted">
            {t(`format.payment.${reservation.paymentState}`)}
          </Text>
        </View>
      )}
      <View style={styles.line}>
        <StatusBadge status={reservation.status} />
        <Text variant="caption" tone="muted">
          {reservation.code}
        </Text>
      </View>
    </ActionRow>
  );
}

const useStyles = createStyles(({ space }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginTop: space.xs,
  },
}));
