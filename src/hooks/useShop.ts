import { createContext, use } from 'react';

import type { Shop } from '@/sync/shop';
import type { ShopView } from '@/sync/shopView';
import type { SyncStatus } from '@/sync/syncStatus';

import { useScreenStore } from './useScreenStore';

export const ShopContext = createContext<Shop | null>(null);

/** The signed-in seller's shop, to act on. */
export function useShop() {
  const shop = use(ShopContext);
  if (!shop) throw new Error('useShop needs a signed-in seller');
  return shop;
}

/** `select` must return a part that exists, not a new object: the caller redraws when that part changes. */
export const useShopView = <Part>(select: (view: ShopView) => Part) => useScreenStore(useShop().view, select);

export const useSyncStatus = <Part>(select: (status: SyncStatus) => Part) =>
  useScreenStore(useShop().status, select);
