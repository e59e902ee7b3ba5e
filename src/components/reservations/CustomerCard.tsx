import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { useSlot } from '@/hooks/useRecord';
import { createStyles } from '@/hooks/useTheme';
import { formatPhone } from '@domain/phone';
import type { Reservation } from '@domain/schemas/reservation';
import { zurichDay } from '@domain/zurichTime';

import { CallButton } from './CallButton';
import { ToSyncBadge } from './ToSyncBadge';

/** Who comes, and when and where. */
export function CustomerCard({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { id, customerName, customerPhone, slotId } = reservation;
  const slot = useSlot(slotId).record;
  return (
    <Group>
      <Row
        left={<Avatar name={customerName} />}
        title={customerName}
        subtitle={formatPhone(customerPhone) || t('reservations.noPhone')}
        control={<CallButton iconOnly customer={reservation} />}
      >
        <View style={styles.marks}>
          <ToSyncBadge id={id} />
        </View>
      </Row>
      <Row
        left={<Icon icon={CalendarClock} />}
        title={slot ? format.longDay(zurichDay(slot.startsAt)) : t('reservations.slot')}
        subtitle={slot && `${format.hours(slot)} · ${slot.locationLabel}`}
        onPress={() => router.navigate(`/slots/${slotId}`)}
      />
    </Group>
  );
}

const useStyles = createStyles(() => ({ marks: { flexDirection: 'row' } }));
