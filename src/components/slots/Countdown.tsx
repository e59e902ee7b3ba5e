import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import { useClock } from '@/hooks/useClock';
import { type Countdown as TimeLeft, countdownTo } from '@domain/countdown';
import type { SlotTimes } from '@domain/slots';

/** The screen's and the card's padding, on both sides. */
const MARGINS = 4 * space.edge;
const LARGE_LETTER_WIDTH = 0.47 * typography.title.fontSize;

function inWords(left: TimeLeft, t: TFunction) {
  switch (left.phase) {
    case 'days':
      return t('slots.countdown.days', { count: left.days, hours: left.hours });
    case 'minutes':
      // Two digits keep the line's length, and so its size, from one second to the next.
      return t('slots.countdown.minutes', { ...left, seconds: String(left.seconds).padStart(2, '0') });
    default:
      return t(`slots.countdown.${left.phase}`, left);
  }
}

/** Reads the clock itself, so that a tick redraws nothing else. */
export function Countdown({ slot }: { slot: SlotTimes }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const left = useClock((now) => countdownTo(slot, now));
  const words = inWords(left, t);
  const fitsLarge = words.length * LARGE_LETTER_WIDTH * fontScale <= width - MARGINS;

  return (
    <Text
      role="timer"
      // A timer’s text does not count towards the name of the button around it. Its label does.
      aria-label={words}
      variant={fitsLarge ? 'title' : 'heading'}
      tone="onDark"
      style={styles.steadyDigits}
    >
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({ steadyDigits: { fontVariant: ['tabular-nums'] } });
