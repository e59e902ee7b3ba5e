import type { Offer } from '@domain/schemas/offer';
import type { Paging } from '@domain/schemas/page';
import { stockOf } from '@domain/stock';
import { toIso } from '@domain/zurichTime';

import { pager } from '../db/paging';
import type { OfferRow } from '../db/tables';
import type { Scope, Write } from '../db/write';
import { type Album, showAlbum } from '../photos/album';
import { notFound } from '../refusal';

export const albumOf = (row: Pick<OfferRow, 'album'>): Album => JSON.parse(row.album);

export const toOffer = ({ revision, album, ...row }: OfferRow): Offer => ({
  ...row,
  ...stockOf(row.stockThousandths),
  ...showAlbum(row.id, albumOf({ album })),
});

export const offersOf = ({ db, sellerId }: Scope) =>
  db.selectFrom('offers').selectAll().where('sellerId', '=', sellerId);

export const findOffer = (scope: Scope, id: string) =>
  offersOf(scope).where('id', '=', id).executeTakeFirst();

export async function requireOffer(scope: Scope, id: string): Promise<OfferRow> {
  const row = await findOffer(scope, id);
  if (!row) throw notFound('offer');
  return row;
}

export async function listOffers(scope: Scope, paging: Paging) {
  const { narrow, toPage } = pager(['createdAt', 'id'], paging);
  return toPage(await narrow(offersOf(scope)).execute(), toOffer);
}

export const updateOffer = ({ db, revision, now }: Write, id: string, change: Partial<OfferRow>) =>
  db
    .updateTable('offers')
    .set({ ...change, revision, updatedAt: toIso(now) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
