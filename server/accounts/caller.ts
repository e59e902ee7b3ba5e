import { sql } from 'kysely';

import type { Seller } from '@domain/schemas/seller';

import { toSeller } from './sellers';
import { formatRevision } from '../changes/revisions';
import type { SellerRow } from '../db/tables';
import { sha256 } from '../secrets';
import type { Services } from '../services';

/** The signed-in phone behind a request. */
export interface Caller {
  signInId: string;
  seller: Seller;
  /** Read before any of the request's records, so that following it misses no change. */
  revision: string;
}

type CallerRow = SellerRow & { signInId: string; pushToken: string | null; epoch: string };

/** One query, which also holds the whole answer to an idle poll. Every request runs it, so it skips the builder. */
export async function findCaller({ db, now }: Services, accessToken: string): Promise<Caller | undefined> {
  const { rows } = await sql<CallerRow>`
    select sellers.*, "signInId", "pushToken", (select epoch from installation) as epoch
    from "accessTokens"
    join "signIns" on "signIns".id = "signInId"
    join sellers on sellers.id = "sellerId"
    where "accessTokens".id = ${sha256(accessToken)} and "accessTokens"."expiresAt" > ${now()}`.execute(db);
  const [row] = rows;
  return (
    row && { signInId: row.signInId, seller: toSeller(row, row.pushToken), revision: formatRevision(row) }
  );
}
