import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountDue } from '@/components/reservations/AmountDue';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useMoves } from '@/hooks/reservations/useMoves';
import { createStyles } from '@/hooks/useTheme';
import type { Reservation } from '@domain/schemas/reservation';

interface HandOverActionsProps {
  reservation: Reservation;
  busy: boolean;
  onHandOver: () => void;
  onClose: () => void;
}

export function HandOverActions({ reservation, busy, onHandOver, onClose }: HandOverActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { move } = useMoves();
  const step =
    reservation.status === 'pending'
      ? { label: t('reservations.step.confirmed'), onPress: () => move([reservation], 'confirmed') }
      : { label: t('reservations.answer.collected', { count: 1 }), icon: Check, busy, onPress: onHandOver };

  return (
    <>
      <AmountDue reservations={[reservation]} />
      <View style={styles.row}>
        <IconButton
          icon={X}
          label={t('common.notNow')}
          disabled={busy}
          onPress={onClose}
          style={styles.notNow}
        />
        <Button style={styles.step} {...step} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ space, size, radius }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  notNow: { width: size.button, height: 'auto', borderRadius: radius.button },
  step: { flex: 1, minHeight: size.thumbnail },
}));
