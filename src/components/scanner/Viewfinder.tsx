import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTodaysReservations } from '@/hooks/scanner/useTodaysReservations';
import { createStyles } from '@/hooks/useTheme';
import { handOverProgress } from '@domain/tally';

const FRAME_SIDE = 232;

/** Takes the room that the card below leaves. Its frame shows only while the camera waits for a code. */
export function Viewfinder({ aiming }: { aiming: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ofDay, ofOngoingSlot } = useTodaysReservations();
  const { collected, expected } = handOverProgress(ofOngoingSlot ?? ofDay);

  return (
    <View style={[styles.room, aiming && styles.centred]}>
      {aiming && <View style={styles.frame} />}
      {(aiming || expected > 0) && (
        <View style={styles.note}>
          <Text variant="strong" tone="onDark" align="center">
            {expected > 0 ? t('scanner.progress', { count: collected, expected }) : t('scanner.aim')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, space, radius, shadow }) => ({
  room: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.edge,
    overflow: 'hidden',
  },
  centred: { justifyContent: 'center', paddingVertical: space.md },
  frame: {
    flexShrink: 1,
    width: FRAME_SIDE,
    height: FRAME_SIDE,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: colors.onDark,
    ...shadow.floating,
  },
  note: {
    marginTop: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.navy,
  },
}));
