import { useEffect } from 'react';

import { useShop } from '@/hooks/useShop';
import { i18n } from '@/i18n/i18n';
import { updatePushPermission, usePushPermission } from '@/stores/push';
import { showToast } from '@/stores/toasts';

/** Offers notifications when their use is plain: a slot has just been planned. Once for each run of the app. */
export function useReminderOffer() {
  const { view } = useShop();
  const undecided = usePushPermission((permission) => permission === 'undecided');

  useEffect(() => {
    if (!undecided) return;
    const stop = view.subscribe(({ slots }, before) => {
      if (!before.loaded || slots.size <= before.slots.size || !before.seller.notifySlotReminder) return;
      stop();
      showToast({
        text: i18n.t('settings.reminder.offer'),
        tone: 'info',
        action: {
          label: i18n.t('settings.reminder.accept'),
          onPress: () => updatePushPermission({ ask: true }),
        },
      });
    });
    return stop;
  }, [view, undecided]);
}
