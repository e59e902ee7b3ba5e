import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToSyncBadge } from '@/components/reservations/ToSyncBadge';
import { STEP_ICONS } from '@/components/reservations/stepIcons';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Move } from '@/hooks/reservations/useMoves';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { Reservation } from '@domain/schemas/reservation';
import { nextStep } from '@domain/statusTable';

interface CustomerRowProps {
  reservation: Reservation;
  /** The row's index in its list. */
  place: number;
  /** For filling the bag: an item to a line, and the code to write on it. */
  packing: boolean;
  move: Move;
}

export function CustomerRow({ reservation, place, packing, move }: CustomerRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { id, code, customerName: name, status, totalRappen } = reservation;
  const items = reservation.items.map(format.item);
  const step = nextStep(status);

  return (
    <View style={styles.row}>
      <Touchable style={styles.main} onPress={() => router.navigate(`/reservations/${id}`)}>
        <View style={styles.top}>
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          {packing ? (
            <Text variant="caption" tone="muted">
              {code}
            </Text>
          ) : (
            <Text variant="subheading">{format.money(totalRappen)}</Text>
          )}
        </View>
        {packing ? (
          <Text>{items.join('\n')}</Text>
        ) : (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {items.join(', ')}
          </Text>
        )}
        <ToSyncBadge id={id} />
      </Touchable>
      {step && (
        <IconButton
          // A closing sheet gives the focus back, and a browser would scroll to wherever the row was recycled.
          key={place}
          variant="tint"
          icon={STEP_ICONS[step]}
          label={t('slots.detail.stepFor', { step: t(`reservations.step.${step}`), name })}
          onPress={() => move([reservation], step)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ space, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  main: {
    flex: 1,
    alignItems: 'flex-start',
    gap: space.xxs,
    paddingVertical: space.md,
    borderRadius: radius.small,
  },
  top: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { flexGrow: 1, maxWidth: '100%' },
}));
