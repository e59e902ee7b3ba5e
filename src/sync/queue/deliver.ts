import { type Refusal, refusalOf } from '@/services/backend/failure';
import type { SellerApi } from '@/services/backend/sellerApi';
import type { Reservation } from '@domain/schemas/reservation';
import type { PickupSlot } from '@domain/schemas/slot';

import type { Answer, PendingAction, Refused } from './pendingAction';

function refusedBy({ code, record }: Refusal, { kind, recordId }: PendingAction): Refused {
  const refused: Refused = { accepted: false, code, settled: false, dismissed: false };
  // A conflict may bring another record, such as the slot in the way.
  if ((record as { id?: string } | null | undefined)?.id !== recordId) return refused;
  if (kind === 'transition') return { ...refused, reservation: record as Reservation };
  return kind === 'slot_state' ? { ...refused, slot: record as PickupSlot } : refused;
}

/** Sends one action. It resolves with the API's yes or no, and rejects if the action must be tried again. */
export function createDeliver(api: SellerApi, onReservation: (reservation: Reservation) => void) {
  async function send({ id, kind, recordId, payload, createdAt }: PendingAction) {
    switch (kind) {
      case 'transition':
        return onReservation(
          await api.transition(recordId, { to: payload.to, reason: payload.reason, at: createdAt }, id),
        );
      case 'slot_state':
        return api.saveSlot(recordId, { state: payload.state }, id);
      case 'offer_status':
        return api.saveOffer(recordId, { status: payload.status }, id);
      case 'settings':
        return api.saveSettings(payload, id);
    }
  }

  return async (action: PendingAction): Promise<Answer> => {
    try {
      await send(action);
      return { accepted: true };
    } catch (error) {
      const refusal = refusalOf(error);
      if (!refusal) throw error;
      const refused = refusedBy(refusal, action);
      if (refused.reservation) onReservation(refused.reservation);
      return refused;
    }
  };
}
