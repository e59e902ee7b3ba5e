import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import pLimit from 'p-limit';

import type { Credentials, SignIn } from '@domain/schemas/seller';

import { hashPassword, matchesPassword } from './passwords';
import { findSellerByEmail, toSeller } from './sellers';
import { type Attempt, countFailure, refuseGuessing } from './throttle';
import { Refusal } from '../refusal';
import { sha256 } from '../secrets';
import type { Services } from '../services';

const ACCESS_LIFE_MS = 15 * millisecondsInMinute;
const SIGN_IN_LIFE_MS = 90 * millisecondsInDay;

/** One check at a time bounds memory and CPU, and keeps a burst of guesses from outrunning their count. */
const inTurn = pLimit(1);

const wrongCredentials = () =>
  new Refusal('wrong_credentials', 'The e-mail address or the password is wrong.');

async function checkPassword(services: Services, { email, password }: Credentials, attempt: Attempt) {
  await refuseGuessing(services, attempt);
  const seller = await findSellerByEmail(services.db, email);
  if (seller && (await matchesPassword(password, seller.passwordHash))) return seller;
  // An unknown address takes as long as a wrong password.
  if (!seller) await hashPassword(password, services.passwordCost);
  await countFailure(services, attempt);
  throw wrongCredentials();
}

async function issueAccessToken({ db, now, newToken }: Services, signIn: { id: string; sellerId: string }) {
  const accessToken = newToken('access', signIn.sellerId);
  const row = { id: sha256(accessToken), signInId: signIn.id, expiresAt: now() + ACCESS_LIFE_MS };
  await db
    .insertInto('accessTokens')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  return accessToken;
}

export async function signIn(services: Services, credentials: Credentials, network: string): Promise<SignIn> {
  const attempt = { emailHash: sha256(credentials.email), network };
  const { id, passwordHash } = await inTurn(() => checkPassword(services, credentials, attempt));

  return services.db.transaction().execute(async (db) => {
    // Takes the seller's row lock, so that no sign-in slips past a new password or a lock set meanwhile.
    const seller = await db
      .updateTable('sellers')
      .set({ passwordHash })
      .where((eb) => eb.and({ id, passwordHash }))
      .returningAll()
      .executeTakeFirstOrThrow(wrongCredentials);
    if (seller.locked) throw new Refusal('account_locked', 'The operator has locked this account.');

    const refreshToken = services.newToken('refresh', id);
    const row = { id: sha256(refreshToken), sellerId: id, expiresAt: services.now() + SIGN_IN_LIFE_MS };
    await db
      .insertInto('signIns')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    const accessToken = await issueAccessToken({ ...services, db }, row);
    return { accessToken, refreshToken, seller: toSeller(seller, null) };
  });
}

/** Earlier access tokens run out by themselves, so a lost or overtaken answer signs nobody out. */
export function refresh(services: Services, refreshToken: string) {
  return services.db.transaction().execute(async (db) => {
    const extended = await db
      .updateTable('signIns')
      .set({ expiresAt: services.now() + SIGN_IN_LIFE_MS })
      .where('id', '=', sha256(refreshToken))
      .where('expiresAt', '>', services.now())
      .returning(['id', 'sellerId'])
      .executeTakeFirstOrThrow(() => new Refusal('unauthorized', 'This sign-in has ended.'));
    return { accessToken: await issueAccessToken({ ...services, db }, extended) };
  });
}

export const signOut = ({ db }: Services, refreshToken: string) =>
  db.deleteFrom('signIns').where('id', '=', sha256(refreshToken)).execute();
