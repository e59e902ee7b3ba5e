import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToSyncBadge } from '@/components/reservations/ToSyncBadge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useClock } from '@/hooks/useClock';
import { useSyncStatus } from '@/hooks/useShop';
import { createStyles } from '@/hooks/useTheme';
import type { PickUp } from '@domain/pickUp';
import { hasEnded } from '@domain/slots';

import { Countdown } from './Countdown';
import { Fact, SlotFacts } from './SlotFacts';
import { SlotToggle } from './SlotToggle';

export function SlotHero({ slot, reservations }: PickUp) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ended = useClock((now) => hasEnded(slot, now));
  const toSync = useSyncStatus((status) => status.toSync.has(slot.id));

  return (
    <HeroCard>
      <View style={styles.top}>
        <Text tone="onDark" style={styles.state}>
          {t(`slots.detail.state.${ended ? 'closed' : slot.state}`)}
        </Text>
        {!ended && <SlotToggle onDark slot={slot} />}
      </View>
      <Countdown slot={slot} />
      <SlotFacts slot={slot} reservations={reservations} />
      {!!slot.note && <Fact icon={StickyNote} text={slot.note} />}
      {toSync && (
        <View style={styles.badgeGround}>
          <ToSyncBadge id={slot.id} />
        </View>
      )}
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors, space, radius, size }) => ({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    marginVertical: -space.sm,
  },
  state: { flex: 1 },
  badgeGround: { alignSelf: 'flex-start', borderRadius: radius.field, backgroundColor: colors.card },
}));
