import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import { roundingRappen, subtotalRappen } from '@domain/money';
import type { Reservation } from '@domain/schemas/reservation';
import { isFinal } from '@domain/statusTable';

export function Bill({
  reservation: { items, totalRappen, paymentState, status },
}: {
  reservation: Reservation;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const rounding = roundingRappen(items);
  const unpaidTone = isFinal(status) ? 'neutral' : 'warning';

  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <View key={index} accessible style={styles.line}>
          <View style={styles.what}>
            <Text>{format.item(item)}</Text>
            <Text variant="caption" tone="muted">
              {format.price(item.unitPriceRappen, item.unit)}
            </Text>
          </View>
          <Text variant="strong">{format.money(subtotalRappen(item))}</Text>
        </View>
      ))}
      {rounding !== 0 && (
        <View accessible style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.what}>
            {t('reservations.rounding')}
          </Text>
          <Text variant="caption" tone="muted">
            {format.money(rounding)}
          </Text>
        </View>
      )}
      <Divider />
      <View accessible style={[styles.line, styles.total]}>
        <View style={styles.payment}>
          <Text variant="subheading">{t('reservations.total')}</Text>
          <Badge
            tone={paymentState === 'paid' ? 'success' : unpaidTone}
            label={t(`format.payment.${paymentState}`)}
          />
        </View>
        <Text variant="heading">{format.money(totalRappen)}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ space }) => ({
  card: { gap: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
  what: { flexGrow: 1, flexBasis: '50%' },
  total: { alignItems: 'center', rowGap: space.sm },
  payment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
}));
