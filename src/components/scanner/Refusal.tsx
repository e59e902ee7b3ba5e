import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeChange } from '@/components/reservations/describeChange';
import { Avatar } from '@/components/ui/Avatar';
import { GroupItem } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Reservation } from '@domain/schemas/reservation';

/** Who ended a reservation and why, and the way to its details. */
export function Refusal({
  reservation: { id, code, customerName, items, history },
}: {
  reservation: Reservation;
}) {
  const { t } = useTranslation();
  const ending = history.at(-1);
  return (
    <>
      {ending && ending.to !== 'collected' && (
        <View>
          <Text variant="subheading">{describeChange(ending, t)}</Text>
          {!!ending.reason && <Text>{ending.reason}</Text>}
        </View>
      )}
      <GroupItem first last>
        <Row
          left={<Avatar name={customerName} />}
          title={customerName}
          subtitle={`${code} · ${t('scanner.items', { count: items.length })}`}
          onPress={() => router.navigate(`/reservations/${id}`)}
        />
      </GroupItem>
    </>
  );
}
