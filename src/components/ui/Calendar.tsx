import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar as MonthGrid } from 'react-native-calendars';

import { TIGHT_TEXT_SCALE } from '@/constants/typography';
import { createStyles } from '@/hooks/useTheme';
import type { Day } from '@domain/zurichTime';

import { CalendarDay, CalendarDayContext } from './CalendarDay';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useCalendarNames } from './useCalendarNames';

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

const MONDAY = 1;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library's own header is one slider that a keyboard cannot work, so ours stands above the grid. */
const NoHeader = () => null;

function firstOfMonth(day: Day, monthsLater = 0) {
  const date = new Date(day);
  date.setUTCMonth(date.getUTCMonth() + monthsLater, 1);
  return date.toISOString().slice(0, 10);
}

export function Calendar(props: CalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const names = useCalendarNames();
  const [month, setMonth] = useState(firstOfMonth(props.selected || props.today));

  const describe = (day: Day) =>
    [
      names.day(day),
      day === props.today && t('format.today'),
      props.marked?.includes(day) && props.markedLabel,
      day === props.selected && t('common.calendar.selected'),
    ]
      .filter(Boolean)
      .join(', ');

  return (
    <View style={styles.month}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.calendar.previousMonth')}
          disabled={!!props.minDay && month <= props.minDay}
          onPress={() => setMonth(firstOfMonth(month, -1))}
        />
        <Text variant="subheading" align="center" aria-live="polite" style={styles.cell}>
          {names.month(month)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('common.calendar.nextMonth')}
          onPress={() => setMonth(firstOfMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {names.weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
      </View>
      <CalendarDayContext value={{ ...props, describe }}>
        <MonthGrid
          key={month}
          initialDate={month}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </CalendarDayContext>
    </View>
  );
}

const useStyles = createStyles(({ space, size }) => ({
  month: { gap: space.md, minHeight: ROWS * size.touch },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
}));
