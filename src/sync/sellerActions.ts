import type { Offer } from '@domain/schemas/offer';
import type { Reservation } from '@domain/schemas/reservation';
import type { SellerSettings } from '@domain/schemas/seller';
import type { PickupSlot } from '@domain/schemas/slot';
import { leadsTo, type Status } from '@domain/statusTable';

import type { Intent } from './queue/pendingAction';
import type { Queue } from './queue/queue';
import type { ShopView } from './shopView';

export interface MoveOptions {
  reason?: string;
  /** Holds the move for a few seconds, until the next action, or until the app leaves the view. */
  undoable?: boolean;
}

/**
 * What a seller does without waiting for the network. Each resolves once the action is stored and shown,
 * and rejects if the phone could not store it.
 */
export function createSellerActions(queue: Queue, view: () => ShopView) {
  const add = async (intents: Intent[]) => {
    await queue.add(() => intents);
  };

  return {
    /** Skips reservations whose status no longer allows the move, so a repeated tap queues nothing. */
    async move(reservations: readonly Reservation[], to: Status, { reason, undoable }: MoveOptions = {}) {
      const plan = () =>
        reservations
          .map(view().current)
          .filter(({ status }) => leadsTo(status, to))
          .map(({ id, code, status }): Intent => ({
            kind: 'transition',
            recordId: id,
            payload: { code, from: status, to, reason: reason ?? null },
          }));
      const ids = await queue.add(plan, { undoable });
      return {
        count: ids.length,
        undo: () => queue.undo(ids),
        onHoldEnd: (listener: () => void) => queue.onHoldEnd(ids, listener),
      };
    },

    setSlotState: (slots: readonly PickupSlot[], state: PickupSlot['state']) =>
      add(
        slots.map(({ id, startsAt }) => ({ kind: 'slot_state', recordId: id, payload: { startsAt, state } })),
      ),

    setOfferStatus: ({ id, name }: Offer, status: Offer['status']) =>
      add([{ kind: 'offer_status', recordId: id, payload: { name, status } }]),

    saveSettings: (settings: SellerSettings) =>
      add([{ kind: 'settings', recordId: view().seller.id, payload: settings }]),
  };
}
