import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { PickUp } from '@domain/pickUp';
import { hasStarted } from '@domain/slots';
import { handOverProgress } from '@domain/tally';

export function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size="sm" tone="onDark" />
      <Text tone="onDark" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** The lower half of a hero card: when and where, then the places booked or, once under way, the hand-overs. */
export function SlotFacts({ slot, reservations }: PickUp) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const started = useClock((now) => hasStarted(slot, now));
  const { collected, expected } = handOverProgress(reservations);
  const { booked, capacity } = slot;
  const progress =
    started && expected > 0
      ? { value: collected, max: expected, text: t('slots.collected', { count: collected, expected }) }
      : {
          value: booked,
          max: capacity,
          text: `${booked} / ${capacity}`,
          label: t('slots.booked', { booked, capacity }),
        };

  return (
    <>
      <View style={styles.line}>
        <Fact icon={Clock} text={format.hours(slot)} />
        <Fact icon={MapPin} text={slot.locationLabel} />
      </View>
      <View style={styles.line}>
        <ProgressBar
          onDark
          value={progress.value}
          max={progress.max}
          label={progress.label}
          style={styles.bar}
        />
        <Text variant="strong" tone="onDark" style={styles.text}>
          {progress.text}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyles(({ space, size }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  text: { flexShrink: 1 },
  bar: { flexGrow: 1, minWidth: size.thumbnail },
}));
