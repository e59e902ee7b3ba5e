import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coins from 'lucide-react-native/icons/coins';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import type { Dashboard } from '@/hooks/dashboard/useDashboard';
import { useFormat } from '@/hooks/useFormat';
import { useShopView } from '@/hooks/useShop';
import { needsPacking } from '@domain/packing';
import { takingsOf } from '@domain/takings';

/** What needs the seller's hand before and after a pick-up. Each leads to where it is done. */
export function Reminders({ next, pendingLater, endedToday, leftOver }: Dashboard) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasOffers = useShopView((view) => view.offers.size > 0);
  const toPack = next?.reservations.filter(needsPacking).length ?? 0;

  return (
    <>
      {!hasOffers && (
        <Group>
          <Row
            left={<IconTile icon={ShoppingBasket} />}
            title={t('dashboard.noOffer.title')}
            subtitle={t('dashboard.noOffer.message')}
            onPress={() => router.navigate('/offers/new')}
          />
        </Group>
      )}
      {endedToday.map(({ slot, reservations }) => (
        <Group key={slot.id}>
          <Row
            left={<IconTile icon={Coins} />}
            title={t('dashboard.taken', {
              amount: format.money(takingsOf(reservations).takenAtPickUp.rappen),
            })}
            subtitle={format.slot(slot)}
            onPress={() => router.navigate(`/slots/${slot.id}?view=takings`)}
          />
        </Group>
      ))}
      {next && next.slot.booked > 0 && (
        <Group>
          <Row
            left={<IconTile icon={PackageCheck} />}
            title={toPack > 0 ? t('dashboard.toPack', { count: toPack }) : t('dashboard.allPacked')}
            subtitle={t('dashboard.toTake', {
              amount: format.money(takingsOf(next.reservations).stillToCome.rappen),
            })}
            onPress={() => router.navigate(`/slots/${next.slot.id}?view=packing`)}
          />
        </Group>
      )}
      {pendingLater > 0 && (
        <Group>
          <Row
            left={<IconTile icon={CalendarClock} tone="warning" />}
            title={t('dashboard.pendingLater', { count: pendingLater })}
            subtitle={t('dashboard.awaitConfirmation')}
            onPress={() =>
              router.navigate({ pathname: '/reservations', params: { status: 'pending', date: '' } })
            }
          />
        </Group>
      )}
      {leftOver.map(({ slot, count }) => (
        <Group key={slot.id}>
          <Row
            left={<IconTile icon={PackageX} tone="missed" />}
            title={t('dashboard.leftOver', { count })}
            subtitle={format.slot(slot)}
            onPress={() => router.navigate(`/slots/${slot.id}`)}
          />
        </Group>
      ))}
    </>
  );
}
