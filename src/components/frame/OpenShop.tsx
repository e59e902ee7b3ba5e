import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { ScreenBannerContext } from '@/components/ui/Screen';
import { useNoticeToasts } from '@/hooks/sync/useNoticeToasts';
import { useKeepCurrent } from '@/hooks/useKeepCurrent';
import { ShopContext } from '@/hooks/useShop';
import type { Shop } from '@/sync/shop';

import { Notifications } from './Notifications';

/** What surrounds every screen of a signed-in seller. */
export function OpenShop({ shop, children }: { shop: Shop; children: ReactNode }) {
  useKeepCurrent(shop);
  useNoticeToasts(shop);
  return (
    <ShopContext value={shop}>
      <ScreenBannerContext value={<OfflineBanner />}>{children}</ScreenBannerContext>
      <Notifications />
    </ShopContext>
  );
}
