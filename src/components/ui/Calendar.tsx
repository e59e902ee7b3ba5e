import { lazy, Suspense } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/hooks/useTheme';
import type { Day } from '@domain/zurichTime';

export interface CalendarProps {
  /** Given by the caller, because today in Zurich need not be today on this phone. */
  today: Day;
  selected?: Day | null;
  onSelect: (day: Day) => void;
  /** Days that get a dot. */
  marked?: readonly Day[];
  /** What the dot means, for screen readers. */
  markedLabel?: string;
  /** Earlier days cannot be chosen. */
  minDay?: Day;
}

/** The month's title, the weekdays and six weeks, so that the arrows stay put from month to month. */
const ROWS = 8;

const CalendarMonth = lazy(async () => ({ default: (await import('./CalendarMonth')).CalendarMonth }));

export function Calendar(props: CalendarProps) {
  return (
    <View style={useStyles().frame}>
      <Suspense>
        <CalendarMonth {...props} />
      </Suspense>
    </View>
  );
}

const useStyles = createStyles(({ size }) => ({ frame: { minHeight: ROWS * size.touch } }));
