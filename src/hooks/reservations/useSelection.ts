import { useState } from 'react';

import { byId, type ById } from '@/sync/cache/workingSet';
import type { Reservation } from '@domain/schemas/reservation';

/** The rows that the seller has ticked. They stay ticked while the next ones are searched for. */
export function useSelection() {
  const [chosen, setChosen] = useState<ById<Reservation> | null>(null);
  return {
    /** Null unless the seller is selecting. */
    chosen,
    start: () => setChosen(new Map()),
    choose: (reservations: readonly Reservation[]) => setChosen(byId(reservations)),
    toggle: (reservation: Reservation) =>
      setChosen((before) => {
        const after = new Map(before);
        if (!after.delete(reservation.id)) after.set(reservation.id, reservation);
        return after;
      }),
    end: () => setChosen(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
