import { useState } from 'react';

import { useShop } from '@/hooks/useShop';
import type { ScanQuery } from '@/services/backend/sellerApi';
import { findScanned } from '@/sync/findReservations';
import { startScan, type Scan } from '@/sync/scanCheck';
import { looksLikeQrToken } from '@domain/reservationCode';
import type { Reservation } from '@domain/schemas/reservation';
import { createSightings } from '@domain/sightings';
import { isFinal } from '@domain/statusTable';

import { useScanOutcome } from './useScanOutcome';

/** Decides whose card is on the screen while a queue of customers holds codes into the camera. */
export function useScanDesk() {
  const shop = useShop();
  const [sightings] = useState(createSightings);
  const [scan, setScan] = useState<Scan | null>(null);
  const [nextToken, setNextToken] = useState<string | null>(null);
  const [typing, setIsTyping] = useState(false);
  const outcome = useScanOutcome(scan);

  const reservation = outcome?.reservation;
  const shownToken = scan && 'token' in scan.query ? scan.query.token : reservation?.qrToken;
  const awaitsSeller = reservation ? !isFinal(reservation.status) : outcome?.verdict === 'checking';
  const unserved = awaitsSeller && shownToken ? shownToken : null;

  /** A customer who has not been served stays in line, so a card that was closed by mistake is one tap away. */
  function close() {
    if (shownToken) sightings.setAside(shownToken, performance.now());
    setNextToken((first) => first ?? unserved);
    setScan(null);
  }

  function setTyping(wanted: boolean) {
    close();
    setIsTyping(wanted);
  }

  function open(query: ScanQuery) {
    setTyping(false);
    setScan(startScan(shop, query));
    setNextToken(unserved);
  }

  /** No code replaces a card that awaits the seller, whose tap would then go to another customer. */
  function see(token: string) {
    if (token === shownToken || !sightings.isNew(token, performance.now()) || typing) return;
    if (!awaitsSeller) return open({ token });

    const served = findScanned(shop.view.getState().reservations, { token })?.status === 'collected';
    if (looksLikeQrToken(token) && !served) setNextToken((first) => first ?? token);
  }

  function finish(served: Scan, { qrToken }: Reservation) {
    sightings.setAside(qrToken, performance.now());
    sightings.takeBreath(performance.now());
    setScan((shown) => (shown === served ? null : shown));
  }

  return {
    card: scan && outcome && { scan, outcome },
    nextToken,
    typing,
    setTyping,
    see,
    open,
    close,
    finish,
  };
}
