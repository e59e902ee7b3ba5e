import type { Seller } from '@domain/schemas/seller';

import { toSeller } from './sellers';
import { formatRevision } from '../changes/revisions';
import { sha256 } from '../secrets';
import type { Services } from '../services';

/** The signed-in phone behind a request. */
export interface Caller {
  signInId: string;
  seller: Seller;
  /** Read before any of the request's records, so that following it misses no change. */
  revision: string;
}

/** One query, which also holds the whole answer to an idle poll. */
export async function findCaller({ db, now }: Services, accessToken: string): Promise<Caller | undefined> {
  const row = await db
    .selectFrom('accessTokens')
    .innerJoin('signIns', 'signIns.id', 'accessTokens.signInId')
    .innerJoin('sellers', 'sellers.id', 'signIns.sellerId')
    .selectAll('sellers')
    .select((eb) => [
      'signInId',
      'pushToken',
      eb.selectFrom('installation').select('epoch').$asScalar().$notNull().as('epoch'),
    ])
    .where('accessTokens.id', '=', sha256(accessToken))
    .where('accessTokens.expiresAt', '>', now())
    .executeTakeFirst();
  return (
    row && { signInId: row.signInId, seller: toSeller(row, row.pushToken), revision: formatRevision(row) }
  );
}
