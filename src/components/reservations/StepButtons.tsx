import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Move } from '@/hooks/reservations/useMoves';
import { useClock } from '@/hooks/useClock';
import { useSlot } from '@/hooks/useRecord';
import { createStyles } from '@/hooks/useTheme';
import type { Reservation } from '@domain/schemas/reservation';
import { allowedMoves, type Step } from '@domain/statusTable';

import { STEP_ICONS } from './stepIcons';

/** The steps that a reservation's status allows: the usual one large, the others below it. */
export function StepButtons({ reservation, onMove }: { reservation: Reservation; onMove: Move }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const slot = useSlot(reservation.slotId).record;
  const [usual, ...others] = useClock((now) => allowedMoves(reservation.status, slot, now));
  const step = (to: Step) => ({
    label: t(`reservations.step.${to}`),
    onPress: () => onMove([reservation], to),
  });

  return (
    <>
      {usual && <Button icon={STEP_ICONS[usual]} {...step(usual)} />}
      {others.length > 0 && (
        <View style={styles.others}>
          {others.map((to) => (
            <Button
              key={to}
              variant={to === 'collected' ? 'tint' : 'danger'}
              style={styles.other}
              {...step(to)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  others: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  other: { flexGrow: 1, minWidth: '45%' },
}));
