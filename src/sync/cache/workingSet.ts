import { shallow } from 'zustand/vanilla/shallow';

import type { Changes } from '@domain/schemas/changes';
import type { SellerDocument } from '@domain/schemas/document';
import type { Offer } from '@domain/schemas/offer';
import type { Reservation } from '@domain/schemas/reservation';
import type { Seller } from '@domain/schemas/seller';
import type { PickupSlot } from '@domain/schemas/slot';
import { addDays, type Day, zurichDay, zurichInstant } from '@domain/zurichTime';

const DAYS_KEPT = 14;

export type ById<Item> = ReadonlyMap<string, Item>;

/** All offers and documents, and the slots from `firstDay` on with their reservations. */
export interface WorkingSet {
  firstDay: Day;
  seller: Seller;
  offers: ById<Offer>;
  slots: ById<PickupSlot>;
  reservations: ById<Reservation>;
  documents: ById<SellerDocument>;
}

export const firstDayKept = (now: number) => addDays(zurichDay(now), -DAYS_KEPT);

export function byId<Item extends { id: string }>(items: readonly Item[], known?: ById<Item>) {
  const all = new Map(known);
  for (const item of items) all.set(item.id, item);
  return all;
}

export function emptyWorkingSet(seller: Seller, firstDay: Day): WorkingSet {
  return {
    firstDay,
    seller,
    offers: new Map(),
    slots: new Map(),
    reservations: new Map(),
    documents: new Map(),
  };
}

/** Returns `known` itself if nothing changed, so that no screen redraws for an idle poll. */
function merged<Item extends { id: string }>(
  known: ById<Item>,
  changed: readonly Item[],
  keep: (item: Item) => boolean,
) {
  if (changed.length === 0 && [...known.values()].every(keep)) return known;
  const all = byId(changed, known);
  for (const item of all.values()) if (!keep(item)) all.delete(item.id);
  return all;
}

export function withChanges(known: WorkingSet, changes: Changes, firstDay: Day): WorkingSet {
  const { deleted } = changes;
  const start = zurichInstant(firstDay, '00:00');
  const slots = merged(
    known.slots,
    changes.slots,
    (slot) => slot.startsAt >= start && !deleted.slots.includes(slot.id),
  );
  const next = {
    firstDay,
    seller: shallow(known.seller, changes.seller) ? known.seller : changes.seller,
    offers: merged(known.offers, changes.offers, (offer) => !deleted.offers.includes(offer.id)),
    slots,
    reservations: merged(known.reservations, changes.reservations, ({ slotId }) => slots.has(slotId)),
    documents: merged(known.documents, changes.documents, () => true),
  };
  return shallow(known, next) ? known : next;
}
