import sortBy from 'lodash/sortBy';
import { useState } from 'react';

import type { ScanQuery } from '@/services/backend/sellerApi';
import { searchReservations } from '@/sync/findReservations';
import { byCustomerName } from '@domain/pickUpOrder';
import { looksLikeQrToken, readReservationCode } from '@domain/reservationCode';
import { isFinal } from '@domain/statusTable';

import { useTodaysReservations } from './useTodaysReservations';

/** Takes a code as typed, or finds today's customers by name, those still expected first. */
export function useCodeEntry(onFound: (query: ScanQuery) => void) {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<'several' | 'noCode' | null>(null);
  const { ofDay } = useTodaysReservations();
  const customers = sortBy(byCustomerName(ofDay), ({ status }) => isFinal(status));
  const text = typed.trim();
  const matches = text ? searchReservations(customers, text) : [];

  // A match comes first, since a name of eight letters passes for a code.
  function submit() {
    const code = matches[0]?.code ?? readReservationCode(text);
    if (matches.length > 1) setProblem('several');
    else if (code) onFound({ code });
    // A hand-held scanner types what the QR code holds.
    else if (looksLikeQrToken(text)) onFound({ token: text });
    else setProblem('noCode');
  }

  function type(next: string) {
    setTyped(next);
    setProblem(null);
  }

  return { typed, matches, problem, type, submit };
}
