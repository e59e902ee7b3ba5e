import { createContext, use } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { TIGHT_TEXT_SCALE } from '@/constants/typography';
import { createStyles } from '@/hooks/useTheme';
import type { Day } from '@domain/zurichTime';

import type { CalendarProps } from './Calendar';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The calendar renders its days without any props of ours. */
export const CalendarDayContext = createContext<(CalendarProps & { describe: (day: Day) => string }) | null>(
  null,
);

export function CalendarDay({ date }: { date?: DateData }) {
  const styles = useStyles();
  const calendar = use(CalendarDayContext);
  if (!calendar || !date) return null;

  const day = date.dateString;
  const isToday = day === calendar.today;
  const selected = day === calendar.selected;
  const marked = calendar.marked?.includes(day);
  const disabled = !!calendar.minDay && day < calendar.minDay;

  return (
    <Touchable
      aria-label={calendar.describe(day)}
      disabled={disabled}
      onPress={() => calendar.onSelect(day)}
      style={[styles.day, isToday && styles.today, selected && styles.selected, disabled && styles.disabled]}
    >
      <Text
        variant={isToday || selected ? 'strong' : 'body'}
        tone={selected ? 'onBrand' : 'default'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
      >
        {date.day}
      </Text>
      {marked && <View style={[styles.dot, selected && styles.selectedDot]} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, space, radius, size, opacity }) => ({
  day: {
    width: size.touch,
    maxWidth: '100%',
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  today: { backgroundColor: colors.brandTint },
  selected: { backgroundColor: colors.brand },
  disabled: { opacity: opacity.disabled },
  dot: {
    position: 'absolute',
    bottom: space.xs,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
  selectedDot: { backgroundColor: colors.onBrand },
}));
