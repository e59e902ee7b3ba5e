import { useEffect } from 'react';

import { useShop, useShopView, useSyncStatus } from '@/hooks/useShop';
import { pushChannel } from '@/services/push/installedChannel';
import { usePushPermission } from '@/stores/push';
import { changeSetting } from '@/sync/changeSetting';

/** Gives the backend this phone's token, and takes it back when the seller turns notifications off. */
export function usePushToken() {
  const shop = useShop();
  const loaded = useShopView((view) => view.loaded);
  const granted = usePushPermission((permission) => permission === 'granted');
  // Getting a token needs the network too, so a failure is tried again when the signal is back.
  const offline = useSyncStatus((status) => status.offline);

  useEffect(() => {
    if (!loaded || offline) return;
    const superseded = new AbortController();
    async function report() {
      const token = granted && pushChannel ? await pushChannel.register() : null;
      const noTokenNow = granted && token === null;
      if (!noTokenNow && !superseded.signal.aborted) await changeSetting(shop, 'pushToken', token);
    }
    report().catch(() => undefined);
    return () => superseded.abort();
  }, [shop, loaded, granted, offline]);
}
