import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { useShop, useShopView } from '@/hooks/useShop';
import { judgeScan, type Scan } from '@/sync/scanCheck';

const NO_CHECK: Scan['check'] = createStore(() => ({ phase: 'unanswered' }));

/** What a scan comes to. It follows the server's answer, the cache and the queue for as long as it is shown. */
export function useScanOutcome(scan: Scan | null) {
  const { cache } = useShop();
  const view = useShopView((whole) => whole);
  const check = useStore(scan?.check ?? NO_CHECK);

  // A cache that was just brought up to date shows that the server answers again.
  useEffect(() => cache.subscribe(() => void scan?.askAgain()), [cache, scan]);

  return scan && judgeScan(view, scan.query, check);
}
