import { View } from 'react-native';

import { OtherDayWarning } from '@/components/reservations/OtherDayWarning';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { Reservation } from '@domain/schemas/reservation';

/** What goes into the bag, large enough to read at arm's length. */
export function Goods({ reservation }: { reservation: Reservation }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <>
      <OtherDayWarning reservations={[reservation]} />
      {reservation.items.map(({ nameSnapshot, quantity, unit }, index) => (
        <View key={index} accessible style={styles.line}>
          <Text variant="subheading" style={styles.name}>
            {nameSnapshot}
          </Text>
          <Text variant="heading">{format.quantity(quantity, unit)}</Text>
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles(({ space }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
  name: { flexGrow: 1, flexBasis: '50%' },
}));
