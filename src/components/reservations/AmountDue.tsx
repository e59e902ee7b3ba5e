import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TIGHT_TEXT_SCALE } from '@/constants/typography';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import { dueRappen } from '@domain/handOver';
import type { Reservation } from '@domain/schemas/reservation';

/** The amount to take, or "Paid" with no amount that could be taken by mistake. */
export function AmountDue({ reservations }: { reservations: readonly Reservation[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const due = dueRappen(reservations);
  const tone = due > 0 ? 'warning' : 'success';

  return (
    <View accessible style={[styles.box, styles[tone]]}>
      <Text variant="strong" tone={tone}>
        {t(due > 0 ? 'reservations.toPay' : 'reservations.nothingToPay')}
      </Text>
      <View style={styles.amount}>
        {due === 0 && <Icon icon={CircleCheck} size="lg" tone={tone} />}
        <Text variant="title" tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
          {due > 0 ? format.money(due) : t('reservations.paid')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tones, space, radius }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  warning: { backgroundColor: tones.warning.ground },
  success: { backgroundColor: tones.success.ground },
  amount: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
