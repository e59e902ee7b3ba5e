import { useState } from 'react';

import { useShop } from '@/hooks/useShop';
import { useStoreAction } from '@/hooks/useStoreAction';
import { haptics } from '@/services/haptics';
import { guardTaps, oncePerTap } from '@/stores/tapGuard';
import { judgeScan, type Scan } from '@/sync/scanCheck';
import type { Reservation } from '@domain/schemas/reservation';

/** The one tap of a green card. A tap that beats the server's check takes effect when that is decided. */
export function useHandOver(onHandedOver: (scan: Scan, reservation: Reservation) => void) {
  const shop = useShop();
  const store = useStoreAction();
  const [tapped, setTapped] = useState<Scan | null>(null);
  const [last, setLast] = useState<Reservation | null>(null);

  async function handOver(scan: Scan) {
    setTapped(scan);
    await scan.decided;
    const { reservation } = judgeScan(shop.view.getState(), scan.query, scan.check.getState());
    const moved = reservation && (await store(shop.move([reservation], 'collected')));
    setTapped(null);
    if (!reservation || !moved?.count) return;

    haptics.tap();
    guardTaps();
    setLast(reservation);
    onHandedOver(scan, reservation);
  }

  return { tapped, last, handOver: (scan: Scan) => oncePerTap(() => handOver(scan)) };
}
