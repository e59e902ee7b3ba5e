import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { Reservation } from '@domain/schemas/reservation';

const MOST_ROWS = 3;
/** Half a line shows that there is more to scroll to. */
const LINES_IN_VIEW = 3.5;

/** A few customers get a row with their goods. More share one text, which is as quick for 500 as for 5. */
export function CustomerNames({ reservations }: { reservations: readonly Reservation[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();

  if (reservations.length <= MOST_ROWS) {
    return (
      <Group>
        {reservations.map(({ id, customerName, items }) => (
          <Row key={id} title={customerName} subtitle={items.map(format.item).join(', ')} />
        ))}
      </Group>
    );
  }
  return (
    <Card>
      <ScrollView
        nestedScrollEnabled
        role="group"
        aria-label={t('reservations.customers')}
        tabIndex={0}
        style={styles.names}
      >
        <Text>{reservations.map(({ customerName }) => customerName).join(', ')}</Text>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ typography }) => ({
  names: { maxHeight: LINES_IN_VIEW * typography.body.lineHeight },
}));
