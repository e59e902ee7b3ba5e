import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import { needsPacking } from '@domain/packing';
import { stillOpen, type PickUp } from '@domain/pickUp';
import { zurichDay } from '@domain/zurichTime';

import { NoReservations } from './NoReservations';
import { PackingTotals } from './PackingTotals';
import { ReportButtons } from './ReportButtons';
import { ReservationGroups } from './ReservationGroups';
import { SlotHero } from './SlotHero';
import { SlotMenu } from './SlotMenu';
import { Takings } from './Takings';

const VIEWS = ['reservations', 'packing', 'takings'] as const;

export function SlotDetail({ pickUp, firstView }: { pickUp: PickUp; firstView?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const [view, setView] = useState(VIEWS.find((name) => name === firstView) ?? 'reservations');
  const { slot, reservations } = pickUp;
  const listed = { reservations, packing: reservations.filter(needsPacking), takings: [] }[view];
  const hasReport = view === 'packing' ? stillOpen(reservations).length > 0 : slot.booked > 0;

  return (
    <Screen
      list
      back="/slots"
      title={format.day(zurichDay(slot.startsAt))}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('slots.editor.editTitle')}
            onPress={() => router.navigate(`/slots/${slot.id}/edit`)}
          />
          <SlotMenu pickUp={pickUp} />
        </>
      }
      footer={view !== 'reservations' && hasReport && <ReportButtons report={view} pickUp={pickUp} />}
    >
      <ReservationGroups
        slot={slot}
        reservations={listed}
        packing={view === 'packing'}
        header={
          <View style={styles.header}>
            <SlotHero {...pickUp} />
            <ChipRow label={t('slots.detail.view')}>
              {VIEWS.map((name) => (
                <Chip
                  key={name}
                  label={t(`slots.detail.${name}`)}
                  selected={name === view}
                  onPress={() => setView(name)}
                />
              ))}
            </ChipRow>
            {view === 'reservations' && reservations.length === 0 && <NoReservations slot={slot} />}
            {view === 'packing' && <PackingTotals reservations={reservations} />}
            {view === 'takings' && <Takings reservations={reservations} />}
          </View>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ space }) => ({
  header: { gap: space.md },
}));
