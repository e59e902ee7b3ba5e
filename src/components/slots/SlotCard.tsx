import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToSyncBadge } from '@/components/reservations/ToSyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { PickupSlot } from '@domain/schemas/slot';
import { isFull } from '@domain/slots';
import { zurichDay } from '@domain/zurichTime';

import { SlotToggle } from './SlotToggle';

export function SlotCard({ slot, ended }: { slot: PickupSlot; ended: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { booked, capacity, locationLabel } = slot;
  const day = zurichDay(slot.startsAt);
  const open = !ended && slot.state === 'open';
  const state = open ? t(isFull(slot) ? 'slots.state.full' : 'slots.state.open') : t('slots.state.closed');
  const tone = ended ? 'neutral' : 'brand';

  return (
    <View>
      <Card onPress={() => router.navigate(`/slots/${slot.id}`)}>
        <View style={[styles.top, !ended && styles.besideToggle]}>
          <Tile role="img" aria-label={format.day(day)} tone={tone} style={styles.date}>
            <Text variant="label" tone={tone}>
              {format.weekday(day)}
            </Text>
            <Text variant="subheading" tone={tone}>
              {Number(day.slice(-2))}
            </Text>
          </Tile>
          <View style={styles.texts}>
            <Text variant="strong">{format.hours(slot)}</Text>
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {locationLabel}
            </Text>
          </View>
          {ended && <Icon icon={ChevronRight} tone="muted" />}
        </View>
        <View style={styles.bottom}>
          <ProgressBar value={booked} max={capacity} style={styles.bar} />
          <Text variant="caption" tone="muted">{`${booked} / ${capacity}`}</Text>
          <Badge tone={open ? 'success' : 'neutral'} label={state} />
          <ToSyncBadge id={slot.id} />
        </View>
      </Card>
      {/* Laid over the card, because one control must not hold another. */}
      {!ended && (
        <View style={styles.toggle}>
          <SlotToggle slot={slot} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ space, size }) => ({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  besideToggle: { paddingRight: size.touch + space.md },
  date: { minWidth: size.field, minHeight: size.field, padding: space.xs },
  texts: { flex: 1 },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  bar: { flexGrow: 1, minWidth: size.touch },
  toggle: { position: 'absolute', top: space.lg + space.xxs, right: space.lg },
}));
