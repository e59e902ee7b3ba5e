import type { Offer } from '@domain/schemas/offer';
import type { Reservation } from '@domain/schemas/reservation';
import type { PickupSlot } from '@domain/schemas/slot';
import { holdsGoodsAndPlace, leadsTo, newerCopy, STATUSES, withMove } from '@domain/statusTable';
import { returnToStock } from '@domain/stock';

import type { ById, WorkingSet } from './cache/workingSet';
import { isRefused, type PendingAction, type QueuedMove } from './queue/pendingAction';
import { sameItems } from './sameItems';

/** What the seller sees: the last server state, with the queued actions applied on top. */
export interface ShopView extends WorkingSet {
  /** False until the first load, while the collections are empty for want of data. */
  loaded: boolean;
  /** A reservation from a scan or from older history, as it stands now. */
  current(copy: Reservation): Reservation;
}

interface Sources {
  workingSet: WorkingSet;
  loaded: boolean;
  actions: readonly PendingAction[];
  /** What the server answered about reservations that the cache does not hold. */
  uncached: ById<Reservation>;
}

function afterMove(reservation: Reservation, move: QueuedMove): Reservation {
  const { from, to, reason } = move.payload;
  // The seller may have acted on a scanned copy that was ahead of this one.
  const status = STATUSES.indexOf(from) > STATUSES.indexOf(reservation.status) ? from : reservation.status;
  if (isRefused(move) || !leadsTo(status, to)) return reservation;
  return withMove({ ...reservation, status }, { to, reason, at: move.createdAt, by: 'seller' });
}

/** The same copy and moves give the same object, so a tap redraws one row however many wait. */
const lastShown = new WeakMap<Reservation, { moves: readonly QueuedMove[]; shown: Reservation }>();

function afterMoves(copy: Reservation, moves: readonly QueuedMove[] = []): Reservation {
  const last = lastShown.get(copy);
  if (last && sameItems(last.moves, moves)) return last.shown;

  const newest = moves.reduce(
    (known, move) => newerCopy(known, isRefused(move) ? move.answer.reservation : null),
    copy,
  );
  const shown = moves.reduce(afterMove, newest);
  lastShown.set(copy, { moves, shown });
  return shown;
}

/** Copies a collection on its first change only, so that untouched ones keep their identity. */
function draftOf<Item>(original: ById<Item>) {
  let copy: Map<string, Item> | undefined;
  return {
    result: (): ById<Item> => copy ?? original,
    change(id: string, edit: (item: Item) => Item) {
      const item = (copy ?? original).get(id);
      if (item) (copy ??= new Map(original)).set(id, edit(item));
    },
  };
}

export function buildView({ workingSet, loaded, actions, uncached }: Sources): ShopView {
  const offers = draftOf<Offer>(workingSet.offers);
  const slots = draftOf<PickupSlot>(workingSet.slots);
  const reservations = draftOf<Reservation>(workingSet.reservations);
  const moves = new Map<string, QueuedMove[]>();
  let { seller } = workingSet;

  for (const action of actions) {
    const { recordId, answer } = action;
    if (action.kind === 'transition') {
      moves.set(recordId, [...(moves.get(recordId) ?? []), action]);
    } else if (answer?.accepted === false) {
      // `booked` stays with the cache, whose reservations it counts.
      slots.change(recordId, (slot) => ({ ...slot, ...answer.slot, booked: slot.booked }));
    } else if (action.kind === 'slot_state') {
      slots.change(recordId, (slot) => ({ ...slot, state: action.payload.state }));
    } else if (action.kind === 'offer_status') {
      offers.change(recordId, (offer) => ({ ...offer, status: action.payload.status }));
    } else {
      seller = { ...seller, ...action.payload };
    }
  }

  // Effects follow from the difference to the cached copy, so none can count twice.
  for (const [id, queued] of moves) {
    reservations.change(id, (cached) => {
      const shown = afterMoves(cached, queued);
      if (holdsGoodsAndPlace(cached.status) && !holdsGoodsAndPlace(shown.status)) {
        slots.change(shown.slotId, (slot) => ({ ...slot, booked: slot.booked - 1 }));
        for (const item of shown.items) {
          offers.change(item.offerId, (offer) => ({ ...offer, ...returnToStock(offer, item) }));
        }
      }
      return shown;
    });
  }

  return {
    ...workingSet,
    loaded,
    seller,
    offers: offers.result(),
    slots: slots.result(),
    reservations: reservations.result(),
    current(copy) {
      const known = workingSet.reservations.get(copy.id) ?? uncached.get(copy.id);
      return afterMoves(newerCopy(known ?? copy, copy), moves.get(copy.id));
    },
  };
}
