import { createStore } from 'zustand/vanilla';

import type { ScanQuery } from '@/services/backend/sellerApi';
import { looksLikeQrToken } from '@domain/reservationCode';
import { scanVerdict, type Verdict } from '@domain/scanVerdict';
import type { Reservation, ScanResult } from '@domain/schemas/reservation';

import { findScanned } from './findReservations';
import type { Shop } from './shop';
import type { ShopView } from './shopView';

/** How long a customer is kept waiting for the server before the cache decides. */
const PATIENCE_MS = 1500;

type Check =
  { phase: 'asking' | 'unanswered'; answer?: undefined } | { phase: 'answered'; answer: ScanResult };

const NOT_OURS: Check = { phase: 'answered', answer: { verdict: 'unknown_code', reservation: null } };

/** Asks the server about one code. What a poster's QR code says never leaves the phone. */
export function startScan({ api, status, newId }: Shop, query: ScanQuery) {
  const isPoster = 'token' in query && !looksLikeQrToken(query.token);
  const check = createStore<Check>(() =>
    isPoster ? NOT_OURS : { phase: status.getState().offline ? 'unanswered' : 'asking' },
  );

  function giveUp() {
    if (check.getState().phase === 'asking') check.setState({ phase: 'unanswered' });
  }

  /** An answer counts however late it comes. */
  async function ask() {
    if (check.getState().answer) return;
    await api.scan(query).then((answer) => check.setState({ phase: 'answered', answer }), giveUp);
  }

  const decided = new Promise<void>((resolve) => {
    if (check.getState().phase !== 'asking') return resolve();
    const patience = setTimeout(giveUp, PATIENCE_MS);
    check.subscribe(() => {
      clearTimeout(patience);
      resolve();
    });
  });

  void ask();
  return { id: newId(), query, check, decided, askAgain: ask };
}

export type Scan = ReturnType<typeof startScan>;

export interface ScanOutcome {
  /** A code that is not cached has no verdict without the server: it is `checking`, then `uncheckable`. */
  verdict: Verdict | 'checking' | 'uncheckable';
  reservation: Reservation | null;
  phase: Check['phase'];
}

/** Judges the copy with the longest history, with the queued actions on top. */
export function judgeScan(view: ShopView, query: ScanQuery, { phase, answer }: Check): ScanOutcome {
  const reservation = answer
    ? answer.reservation && view.current(answer.reservation)
    : findScanned(view.reservations, query);
  if (reservation) return { verdict: scanVerdict(reservation, view.seller.id), reservation, phase };
  return {
    verdict: answer?.verdict ?? (phase === 'asking' ? 'checking' : 'uncheckable'),
    reservation: null,
    phase,
  };
}
