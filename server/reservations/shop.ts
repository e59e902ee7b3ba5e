import { isFull } from '@domain/slots';
import { availabilityOf } from '@domain/stock';
import { toIso } from '@domain/zurichTime';

import type { Scope } from '../db/write';
import { offersOf, toOffer } from '../offers/offers';
import { notFound } from '../refusal';
import { slotsOf, toSlot } from '../slots/slots';

/** What a customer can reserve now. */
export async function readShop(scope: Scope) {
  const { db, sellerId, now } = scope;
  await db
    .selectFrom('sellers')
    .select('id')
    .where('id', '=', sellerId)
    .executeTakeFirstOrThrow(() => notFound('seller'));

  const offers = await offersOf(scope).orderBy('createdAt').orderBy('id').execute();
  const slots = await slotsOf(scope).where('endsAt', '>=', toIso(now)).orderBy('startsAt').execute();
  return {
    offers: offers.map(toOffer).filter((offer) => availabilityOf(offer) === 'active'),
    slots: slots.map((row) => toSlot(row, now)).filter((slot) => slot.state === 'open' && !isFull(slot)),
  };
}
