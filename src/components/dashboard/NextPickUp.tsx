import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Countdown } from '@/components/slots/Countdown';
import { SlotFacts } from '@/components/slots/SlotFacts';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useClock, useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { PickUp } from '@domain/pickUp';
import { hasStarted } from '@domain/slots';
import { zurichDay } from '@domain/zurichTime';

export function NextPickUp({ slot, reservations }: PickUp) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const started = useClock((now) => hasStarted(slot, now));
  const day = zurichDay(slot.startsAt);
  const title = t(started ? 'dashboard.currentPickUp' : 'dashboard.nextPickUp');

  return (
    <HeroCard onPress={() => router.navigate(`/slots/${slot.id}`)}>
      <View style={styles.top}>
        <Text tone="onDark" style={styles.title}>
          {day === today ? title : `${title} · ${format.relativeDay(day, today)}`}
        </Text>
        <Icon icon={ChevronRight} tone="onDark" />
      </View>
      <Countdown slot={slot} />
      <SlotFacts slot={slot} reservations={reservations} />
    </HeroCard>
  );
}

const useStyles = createStyles(({ space }) => ({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
}));
