import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusBadge } from '@/components/reservations/StatusBadge';
import { STEP_ICONS } from '@/components/reservations/stepIcons';
import { Button } from '@/components/ui/Button';
import type { Move } from '@/hooks/reservations/useMoves';
import { useClock } from '@/hooks/useClock';
import { createStyles } from '@/hooks/useTheme';
import type { PickUp } from '@domain/pickUp';
import { allowedMoves, type Status } from '@domain/statusTable';

/** Hand-overs happen one customer at a time. */
const STEPS_FOR_ALL = ['confirmed', 'ready', 'no_show'] as const;

interface StatusHeadingProps extends PickUp {
  status: Status;
  move: Move;
}

/** Heads the reservations of one status, with the step that they can all take together. */
export function StatusHeading({ slot, status, reservations, move }: StatusHeadingProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const step = useClock((now) => STEPS_FOR_ALL.find((to) => allowedMoves(status, slot, now).includes(to)));

  return (
    <View style={styles.heading}>
      <View accessible role="heading" aria-level={2}>
        <StatusBadge status={status} count={reservations.length} />
      </View>
      {step && (
        <Button
          compact
          variant="tint"
          icon={STEP_ICONS[step]}
          label={t(`slots.detail.all.${step}`)}
          onPress={() => move(reservations, step)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ space }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.lg,
    paddingBottom: space.md,
  },
}));
