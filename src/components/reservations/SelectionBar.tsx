import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useMovable } from '@/hooks/reservations/useMovable';
import type { Move } from '@/hooks/reservations/useMoves';
import type { Selection } from '@/hooks/reservations/useSelection';
import { createStyles } from '@/hooks/useTheme';
import type { Reservation } from '@domain/schemas/reservation';
import { isFinal, STATUSES, type Step } from '@domain/statusTable';

const STEPS = STATUSES.filter((status) => status !== 'pending');

interface SelectionBarProps {
  rows: readonly Reservation[];
  selection: Selection;
  onMove: Move;
}

/** Offers each step that some of the selected rows can take, with their number. */
export function SelectionBar({ rows, selection, onMove }: SelectionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const chosen = [...(selection.chosen?.values() ?? [])];
  const all = chosen.length > 0 && rows.every(({ id }) => selection.chosen?.has(id));

  return (
    <>
      <View style={styles.row}>
        <Text variant="subheading" aria-live="polite" style={styles.grow}>
          {t('reservations.selection.count', { count: chosen.length })}
        </Text>
        <Button
          compact
          variant="plain"
          label={t(all ? 'reservations.selection.none' : 'reservations.selection.all')}
          onPress={() => selection.choose(all ? [] : [...chosen, ...rows])}
        />
      </View>
      {chosen.length > 0 && (
        <View style={styles.row}>
          {STEPS.map((to) => (
            <StepForMany
              key={to}
              chosen={chosen}
              to={to}
              onMove={(current) => onMove(current, to, selection.end)}
            />
          ))}
        </View>
      )}
    </>
  );
}

interface StepForManyProps {
  chosen: readonly Reservation[];
  to: Step;
  onMove: (reservations: readonly Reservation[]) => void;
}

function StepForMany({ chosen, to, onMove }: StepForManyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { movable, staying } = useMovable(chosen, to);
  if (movable.length === 0) return null;
  return (
    <Button
      compact
      variant={to === 'cancelled' ? 'danger' : 'tint'}
      label={`${t(`reservations.step.${to}`)} · ${movable.length}`}
      onPress={() => onMove([...movable, ...staying.filter(({ status }) => !isFinal(status))])}
      style={styles.grow}
    />
  );
}

const useStyles = createStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  grow: { flexGrow: 1 },
}));
