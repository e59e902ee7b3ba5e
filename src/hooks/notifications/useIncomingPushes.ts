import { router } from 'expo-router';
import { useEffect } from 'react';

import { useShop } from '@/hooks/useShop';
import { pushChannel } from '@/services/push/installedChannel';
import { showToast } from '@/stores/toasts';

/** A notification must not be able to send the seller to another site. */
const RECORD_SCREEN = /^\/(reservations|slots)\/[\w-]+$/;
const REMINDER_TOAST_MS = 15_000;

export function useIncomingPushes() {
  const { refresh } = useShop();
  useEffect(
    () =>
      pushChannel?.onReceive(({ title, body, url, source, tapped }) => {
        const open = () => RECORD_SCREEN.test(url) && router.push(url);
        // A reservation's toast follows from the answer to this.
        void refresh();
        if (tapped) open();
        else if (source === 'reminder') {
          showToast({ text: `${title} · ${body}`, tone: 'info', onPress: open, duration: REMINDER_TOAST_MS });
        }
      }),
    [refresh],
  );
}
