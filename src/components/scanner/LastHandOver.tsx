import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToSyncBadge } from '@/components/reservations/ToSyncBadge';
import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormat } from '@/hooks/useFormat';
import { useSyncStatus } from '@/hooks/useShop';
import { createStyles } from '@/hooks/useTheme';
import { dueRappen } from '@domain/handOver';
import type { Reservation } from '@domain/schemas/reservation';

/** Stays until the next scan, since the money often changes hands after the tap. A late refusal turns it red. */
export function LastHandOver({ reservation }: { reservation: Reservation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { id, customerName: name } = reservation;
  const refused = useSyncStatus((status) =>
    status.refused.some(
      (action) => action.recordId === id && action.kind === 'transition' && action.payload.to === 'collected',
    ),
  );
  const due = dueRappen([reservation]);
  const title = t(refused ? 'scanner.didNotHold' : 'scanner.handedOver', { name });
  useAnnouncement(title);

  return (
    <Group role="alert">
      <Row
        left={<IconTile icon={refused ? CircleX : CircleCheck} tone={refused ? 'danger' : 'success'} />}
        title={title}
        tone={refused ? 'danger' : undefined}
        onPress={() => router.navigate(refused ? '/sync' : `/reservations/${id}`)}
      >
        <View style={styles.facts}>
          <Text tone="muted">
            {due > 0 ? t('scanner.toTake', { amount: format.money(due) }) : t('reservations.paid')}
          </Text>
          <ToSyncBadge id={id} />
        </View>
      </Row>
    </Group>
  );
}

const useStyles = createStyles(({ space }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
