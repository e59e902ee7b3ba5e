import type { ReactNode } from 'react';

import { useKeepCurrent } from '@/hooks/useKeepCurrent';
import { ShopContext } from '@/hooks/useShop';
import type { Shop } from '@/sync/shop';

/** What surrounds every screen of a signed-in seller. */
export function OpenShop({ shop, children }: { shop: Shop; children: ReactNode }) {
  useKeepCurrent(shop);
  return <ShopContext value={shop}>{children}</ShopContext>;
}
