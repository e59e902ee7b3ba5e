import { randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import { Refusal } from '../refusal';
import type { Services } from '../services';

const FAILURE_LIFE_MS = 15 * millisecondsInMinute;

/** How many failures a network is allowed. Only its own count, so a guesser elsewhere locks nobody out. */
const ALLOWED = { inAll: 100, perAccount: 10, perBesiegedAccount: 2 };

/** With this many failures from anywhere, an account is being guessed at from many networks. */
const BESIEGED_FROM = 50;

export interface Attempt {
  /** Hashed, since people type their password into the wrong field. */
  emailHash: string;
  network: string;
}

/** When fewer than `count` such failures will be left, or undefined if that is so already. */
async function fewerThanAt({ db, now }: Services, count: number, match: Partial<Attempt>) {
  const failure = await db
    .selectFrom('signInFailures')
    .select('expiresAt')
    .where((eb) => eb.and(match))
    .where('expiresAt', '>', now())
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(count - 1)
    .executeTakeFirst();
  return failure?.expiresAt;
}

export async function refuseGuessing(services: Services, attempt: Attempt) {
  const besieged = await fewerThanAt(services, BESIEGED_FROM, { emailHash: attempt.emailHash });
  const waitUntil =
    (await fewerThanAt(services, besieged ? ALLOWED.perBesiegedAccount : ALLOWED.perAccount, attempt)) ??
    (await fewerThanAt(services, ALLOWED.inAll, { network: attempt.network }));
  if (!waitUntil) return;
  throw new Refusal('too_many_attempts', 'Too many sign-ins failed. Try again later.', {
    retryAfterSeconds: Math.max(1, Math.ceil((waitUntil - services.now()) / 1000)),
  });
}

export const countFailure = ({ db, now }: Services, attempt: Attempt) =>
  db
    .insertInto('signInFailures')
    .values({ ...attempt, id: randomUUID(), expiresAt: now() + FAILURE_LIFE_MS })
    .execute();
