import { DEFAULT_CATEGORY } from '@domain/categories';
import { isSoldWhole, toThousandths } from '@domain/quantity';
import type { Offer, OfferEdit } from '@domain/schemas/offer';
import { OPEN_STATUSES } from '@domain/statusTable';
import { toIso } from '@domain/zurichTime';

import { albumOf, findOffer, requireOffer, toOffer, updateOffer } from './offers';
import type { OfferRow } from '../db/tables';
import type { Write } from '../db/write';
import { EMPTY_ALBUM, withOrder } from '../photos/album';
import { notFound, Refusal } from '../refusal';

/** An offer with its defaults, which the rest of the edit then changes like any other. */
async function createOffer(write: Write, id: string, { name, priceRappen }: OfferEdit): Promise<OfferRow> {
  const { db, sellerId, revision, now } = write;
  const taken = await db
    .selectFrom('offers')
    .select('id')
    .where('id', '=', id)
    .unionAll(db.selectFrom('deletedOffers').select('id').where('id', '=', id))
    .executeTakeFirst();
  if (taken) throw notFound('offer');

  if (!name || !priceRappen) {
    throw new Refusal('invalid_input', 'A new offer needs a name and a price.', {
      fields: { ...(!name && { name: 'required' }), ...(!priceRappen && { priceRappen: 'required' }) },
    });
  }

  return db
    .insertInto('offers')
    .values({
      id,
      sellerId,
      revision,
      name,
      priceRappen,
      description: '',
      unit: 'piece',
      stockThousandths: null,
      category: DEFAULT_CATEGORY,
      status: 'active',
      album: JSON.stringify(EMPTY_ALBUM),
      createdAt: toIso(now),
      updatedAt: toIso(now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('offer'));
}

function refuseMovedStock(offer: Offer, edit: OfferEdit) {
  const { stock, baseStock = offer.stock, baseStockThousandths = offer.stockThousandths } = edit;
  if (stock !== undefined && (baseStock !== offer.stock || baseStockThousandths !== offer.stockThousandths)) {
    throw new Refusal('stock_changed', 'The stock has moved since this edit began.', { record: offer });
  }
}

/** What is left stays exact, unless it is now sold whole: nobody could reserve 0.65 of a piece. */
function stockThousandthsAfter(offer: Offer, edit: OfferEdit): number | null {
  const { stock = offer.stock, unit = offer.unit } = edit;
  // A record that is sent back as it was read holds the rounded figure, and no `baseStock`.
  const isNewCount = edit.stock !== undefined && (stock !== offer.stock || edit.baseStock !== undefined);
  if (!isNewCount && !isSoldWhole(unit)) return offer.stockThousandths;
  return stock === null ? null : toThousandths(stock);
}

/** Creates or updates. A field that the edit leaves out keeps its value. */
export async function saveOffer(write: Write, id: string, edit: OfferEdit): Promise<Offer> {
  const existing = await findOffer(write, id);
  if (existing) refuseMovedStock(toOffer(existing), edit);
  const row = existing ?? (await createOffer(write, id, edit));

  const { stock, baseStock, baseStockThousandths, photoIds, ...fields } = edit;
  const saved = await updateOffer(write, id, {
    ...fields,
    stockThousandths: stockThousandthsAfter(toOffer(row), edit),
    album: photoIds && JSON.stringify(withOrder(albumOf(row), photoIds)),
  });
  return toOffer(saved);
}

export async function deleteOffer(write: Write, id: string) {
  const { db, sellerId, revision } = write;
  const offer = await requireOffer(write, id);
  const { openReservations } = await db
    .selectFrom('reservations')
    .select((eb) => eb.fn.countAll<number>().as('openReservations'))
    .where('sellerId', '=', sellerId)
    .where('status', 'in', OPEN_STATUSES)
    // JSON escapes the quotes in a name, so only the key itself can match.
    .where('items', 'like', `%"offerId":"${id}"%`)
    .executeTakeFirstOrThrow();
  if (openReservations > 0) {
    throw new Refusal('offer_reserved', 'Open reservations hold this offer. Pause it instead.', {
      record: toOffer(offer),
      openReservations,
    });
  }

  await db.deleteFrom('offers').where('id', '=', id).execute();
  await db.insertInto('deletedOffers').values({ id, sellerId, revision }).execute();
}
