import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useToday } from '@/hooks/useClock';
import { useShop, useShopView } from '@/hooks/useShop';
import { keepReminders, usePushPermission } from '@/stores/push';
import { planReminders } from '@/sync/notifications/reminders';
import type { PickupSlot } from '@domain/schemas/slot';
import { zurichTime } from '@domain/zurichTime';

/** Keeps the phone's reminders in step with the slots, the language, the toggle and the permission. */
export function useReminders() {
  const { t } = useTranslation();
  const { now, connection } = useShop();
  const slots = useShopView((view) => (view.loaded ? view.slots : null));
  const wanted = useShopView((view) => view.seller.notifySlotReminder);
  const allowed = usePushPermission((permission) => permission === 'granted' || permission === 'in_app_only');
  const offset = useStore(connection, (state) => state.offset);
  // Each new day makes room for slots that were past the limit.
  const today = useToday();

  useEffect(() => {
    if (!slots) return;
    const describe = (slot: PickupSlot) => ({
      title: t('settings.reminder.title', { time: zurichTime(slot.startsAt) }),
      body: slot.locationLabel,
    });
    void keepReminders?.(wanted && allowed ? planReminders(slots, { now: now(), offset, describe }) : []);
  }, [slots, wanted, allowed, offset, today, now, t]);
}
