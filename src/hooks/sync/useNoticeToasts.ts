import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { haptics } from '@/services/haptics';
import { dismissToast, showToast } from '@/stores/toasts';
import { type Notice, noticesFrom } from '@/sync/notices';
import type { Shop } from '@/sync/shop';

function toast({ kind, actions }: Notice) {
  const harmless = kind === 'repeat';
  const customer = harmless ? undefined : actions[0]?.answer.reservation?.customerName;
  if (!harmless) haptics.error();
  return showToast({
    text: [i18n.t(`sync.notices.kind.${kind}`), customer].filter(Boolean).join(' · '),
    tone: harmless ? 'info' : 'error',
    onPress: () => router.navigate('/sync'),
  });
}

/** Tells of a notice as it appears, also over the scanner, which has no banner. One that only grows stays quiet. */
export function useNoticeToasts(shop: Shop) {
  const noticesInView = usePathname() === '/sync';

  useEffect(() => {
    if (noticesInView) return;
    let shown = 0;
    const unsubscribe = shop.status.subscribe(({ refused }, before) => {
      if (refused.length <= before.refused.length) return;
      const notices = noticesFrom(refused, shop.view.getState().reservations);
      const fresh = notices.find(({ id }) => id === refused.at(-1)?.id);
      if (fresh) shown = toast(fresh);
    });
    return () => {
      unsubscribe();
      dismissToast(shown);
    };
  }, [shop, noticesInView]);
}
