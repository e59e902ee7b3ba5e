import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Move } from '@/hooks/reservations/useMoves';
import { useFormat } from '@/hooks/useFormat';
import { useShopView } from '@/hooks/useShop';
import { createStyles } from '@/hooks/useTheme';
import type { Reservation } from '@domain/schemas/reservation';
import type { PickupSlot } from '@domain/schemas/slot';
import { nextStep } from '@domain/statusTable';
import { zurichDay, zurichTime, type Day } from '@domain/zurichTime';

import { StatusBadge } from './StatusBadge';
import { ToSyncBadge } from './ToSyncBadge';

interface ReservationRowProps {
  reservation: Reservation;
  slot: PickupSlot | undefined;
  today: Day;
  /** Undefined unless the seller is selecting. */
  selected: boolean | undefined;
  onToggle: (reservation: Reservation) => void;
  onMove: Move;
}

export function ReservationRow({
  reservation: listed,
  slot,
  today,
  selected,
  onToggle,
  onMove,
}: ReservationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const reservation = useShopView((view) => view.reservations.get(listed.id)) ?? listed;
  const { id, code, customerName, status, paymentState, totalRappen } = reservation;
  const selecting = selected !== undefined;
  const step = nextStep(status);
  const when = slot && `${format.relativeDay(zurichDay(slot.startsAt), today)} ${zurichTime(slot.startsAt)}`;
  const toggle = () => onToggle(reservation);
  const press = {
    onPress: selecting ? toggle : () => router.navigate(`/reservations/${id}`),
    onLongPress: toggle,
  };

  return (
    <Card role="article" style={styles.card}>
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        style={styles.main}
        {...press}
      >
        {selecting ? (
          <View style={styles.box}>
            <Checkbox checked={selected} />
          </View>
        ) : (
          <Avatar name={customerName} />
        )}
        <View style={styles.texts}>
          <View style={styles.headline}>
            <Text variant="strong" style={styles.name}>
              {customerName}
            </Text>
            <Text variant="subheading">{format.money(totalRappen)}</Text>
          </View>
          <Text variant="caption" tone="muted">
            {when ? `${code} · ${when}` : code}
          </Text>
        </View>
      </Touchable>
      <View style={styles.foot}>
        {/* Extends the row's target for the thumb. Keyboards and screen readers have the control above. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={[styles.facts, step && styles.besideStep]}
          {...press}
        >
          <StatusBadge status={status} />
          <ToSyncBadge id={id} />
          <Text variant="caption" tone="muted">
            {t(`format.payment.${paymentState}`)}
          </Text>
        </Pressable>
        {step && !selecting && (
          <Button
            compact
            variant="tint"
            label={t(`reservations.step.${step}`)}
            accessibilityHint={customerName}
            onPress={() => onMove([reservation], step)}
            style={styles.step}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ space, size, radius }) => ({
  card: { gap: 0, padding: 0 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingBottom: space.sm,
    borderRadius: radius.card,
  },
  box: { width: size.tile, height: size.tile, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  name: { flexGrow: 1, flexBasis: '50%' },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
  facts: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xxs,
  },
  // The row keeps its height when selecting hides the button.
  besideStep: { minHeight: size.touch },
  step: { marginLeft: 'auto' },
}));
