import { type Href, useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useActionReservation } from '@/hooks/sync/useActionReservation';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { stepOf } from '@/sync/notices';
import type { PendingAction } from '@/sync/queue/pendingAction';

import { shortMoment } from './shortMoment';

function useSubject({ kind, payload, recordId }: PendingAction): {
  name: string;
  icon: LucideIcon;
  href: Href;
} {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  switch (kind) {
    case 'transition':
      return { name: payload.code, icon: ClipboardList, href: `/reservations/${recordId}` };
    case 'slot_state':
      return {
        name: t('sync.slot', { start: format.moment(payload.startsAt, today) }),
        icon: CalendarClock,
        href: `/slots/${recordId}`,
      };
    case 'offer_status':
      return { name: payload.name, icon: ShoppingBasket, href: `/offers/${recordId}` };
    case 'settings':
      return { name: t('sync.settings'), icon: Settings, href: '/settings' };
  }
}

interface ActionRowProps {
  action: PendingAction;
  control?: ReactNode;
  children?: ReactNode;
}

/** Who or what an action was about, what the seller did, and when. It leads to that record. */
export function ActionRow({ action, control, children }: ActionRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const { name, icon, href } = useSubject(action);
  const customer = useActionReservation(action)?.customerName;

  return (
    <Row
      title={customer ?? name}
      left={customer ? <Avatar name={customer} /> : <IconTile icon={icon} />}
      control={control}
      onPress={() => router.push(href)}
    >
      <Text variant="caption" tone="muted">
        {t(`sync.step.${stepOf(action)}`)} · {shortMoment(action.createdAt, today)}
      </Text>
      {children}
    </Row>
  );
}
