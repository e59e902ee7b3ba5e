import { router } from 'expo-router';
import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { haptics } from '@/services/haptics';
import { showToast } from '@/stores/toasts';
import { noticesFrom } from '@/sync/notices';
import type { Shop } from '@/sync/shop';

/** Tells of a notice as it appears, also over the scanner, which has no banner. One that only grows stays quiet. */
export function useNoticeToasts(shop: Shop) {
  useEffect(
    () =>
      shop.status.subscribe(({ refused }, before) => {
        if (refused.length <= before.refused.length) return;
        const { reservations } = shop.view.getState();
        const notices = noticesFrom(refused, reservations);
        const fresh = notices.find(({ id }) => id === refused.at(-1)?.id);
        const harmless = fresh?.kind === 'repeat';
        // A harmless notice must not push a graver one's toast away.
        if (!fresh || (harmless && notices.length > 1)) return;

        const customer = harmless ? undefined : fresh.actions[0]?.answer.reservation?.customerName;
        if (!harmless) haptics.error();
        showToast({
          text: [i18n.t(`sync.notices.kind.${fresh.kind}`), customer].filter(Boolean).join(' · '),
          tone: harmless ? 'info' : 'error',
          onPress: () => router.navigate('/sync'),
        });
      }),
    [shop],
  );
}
