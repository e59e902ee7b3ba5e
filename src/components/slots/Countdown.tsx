import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { size } from '@/constants/spacing';
import { useClock } from '@/hooks/useClock';
import { countdownTo } from '@domain/countdown';
import type { SlotTimes } from '@domain/slots';

/** Reads the clock itself, so that a tick redraws nothing else. */
export function Countdown({ slot }: { slot: SlotTimes }) {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < size.narrow;
  const countdown = useClock((now) => countdownTo(slot, now));

  return (
    <Text role="timer" variant={narrow ? 'heading' : 'title'} tone="onDark" style={styles.steadyDigits}>
      {t(`slots.countdown.${countdown.phase}`, countdown)}
    </Text>
  );
}

const styles = StyleSheet.create({ steadyDigits: { fontVariant: ['tabular-nums'] } });
