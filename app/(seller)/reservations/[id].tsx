import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Bill } from '@/components/reservations/Bill';
import { CustomerCard } from '@/components/reservations/CustomerCard';
import { History } from '@/components/reservations/History';
import { MissingReservation } from '@/components/reservations/MissingReservation';
import { MoveSheet } from '@/components/reservations/MoveSheet';
import { StatusBadge } from '@/components/reservations/StatusBadge';
import { StepButtons } from '@/components/reservations/StepButtons';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useMoves } from '@/hooks/reservations/useMoves';
import { useReservation } from '@/hooks/useRecord';
import { useShop } from '@/hooks/useShop';
import { isFinal } from '@domain/statusTable';

export default function ReservationScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useReservation(id);
  const { tryNow } = useShop();
  const { move, question } = useMoves();

  if (lookup.state !== 'found') {
    return (
      <Screen title={t('reservations.one')} back="/reservations">
        {lookup.state === 'loading' && <SkeletonList rows={3} />}
        {lookup.state === 'failed' && <ErrorState onRetry={lookup.retry} />}
        {lookup.state === 'missing' && <MissingReservation />}
      </Screen>
    );
  }

  const reservation = lookup.record;
  return (
    <Screen
      title={reservation.code}
      back="/reservations"
      actions={<StatusBadge status={reservation.status} />}
      footer={!isFinal(reservation.status) && <StepButtons reservation={reservation} onMove={move} />}
      onRefresh={tryNow}
    >
      <CustomerCard reservation={reservation} />
      <Bill reservation={reservation} />
      <History changes={reservation.history} />
      <MoveSheet question={question} />
    </Screen>
  );
}
