import { router } from 'expo-router';
import { useEffect } from 'react';

import { useShop } from '@/hooks/useShop';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/toasts';
import { type ReservationNews, watchReservationNews } from '@/sync/notifications/reservationNews';

function describe({ placed, cancelled }: ReservationNews) {
  const [first, ...others] = [...placed, ...cancelled];
  if (!first) return null;
  const anyPlaced = placed.length > 0;

  if (others.length === 0) {
    const name = first.customerName;
    const text = i18n.t(anyPlaced ? 'settings.news.placedBy' : 'settings.news.cancelledBy', { name });
    return { text, url: `/reservations/${first.id}` };
  }
  const counts = [
    anyPlaced && i18n.t('settings.news.placed', { count: placed.length }),
    cancelled.length > 0 && i18n.t('settings.news.cancelled', { count: cancelled.length }),
  ];
  const url = `/reservations?status=${anyPlaced ? 'pending' : 'cancelled'}&date=`;
  return { text: counts.filter(Boolean).join(', '), url };
}

/** Tells of new and cancelled reservations while the app is open. It needs no push channel. */
export function useReservationToasts() {
  const shop = useShop();
  useEffect(
    () =>
      watchReservationNews(shop.cache, ({ placed, cancelled }) => {
        const { seller } = shop.view.getState();
        const notice = describe({
          placed: seller.notifyNewReservation ? placed : [],
          cancelled: seller.notifyCancelledReservation ? cancelled : [],
        });
        if (notice) showToast({ text: notice.text, tone: 'info', onPress: () => router.push(notice.url) });
      }),
    [shop],
  );
}
