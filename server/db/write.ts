import { millisecondsInDay } from 'date-fns/constants';

import type { Database } from './tables';
import { invalidField, notFound } from '../refusal';
import { sha256 } from '../secrets';
import type { Services } from '../services';

const KEY_LIFE_MS = 100 * millisecondsInDay;

/** An `Idempotency-Key`, with who sent it and for which method and path. */
interface RequestKey {
  caller: string;
  key: string;
  request: string;
}

export interface Writer extends Services {
  requestKey?: RequestKey;
}

/** One seller's records at one moment. */
export interface Scope {
  db: Database;
  sellerId: string;
  now: number;
}

/** One write to a seller's records. While it lasts, that seller's other writes wait. */
export interface Write extends Scope {
  /** Stamp every changed row with it, so that `/changes` finds the row. */
  revision: number;
  afterCommit: (task: (services: Services) => void) => void;
}

/** Leaves the transaction by a rollback, so that a repeat does not even raise the revision. */
class Repeat extends Error {
  constructor(readonly answer: string) {
    super();
  }
}

async function oncePerKey<Answer>({ requestKey, now }: Writer, db: Database, work: () => Promise<Answer>) {
  if (!requestKey) return work();

  const { caller, key, request } = requestKey;
  const id = sha256(`${caller} ${key}`);
  const claimed = await db
    .insertInto('idempotencyKeys')
    .values({ id, request, answer: '', expiresAt: now() + KEY_LIFE_MS })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

  if (!claimed) {
    const first = await db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (first.request === request) throw new Repeat(first.answer);
    throw invalidField('Idempotency-Key', 'invalid', 'This key was already used for another request.');
  }

  const answer = await work();
  await db
    .updateTable('idempotencyKeys')
    .set({ answer: JSON.stringify(answer ?? null) })
    .where('id', '=', id)
    .execute();
  return answer;
}

async function inTransaction<Answer>(db: Database, work: (db: Database) => Promise<Answer>): Promise<Answer> {
  try {
    return await db.transaction().execute(work);
  } catch (error) {
    if (error instanceof Repeat) return JSON.parse(error.answer);
    throw error;
  }
}

/** A write that has no seller to wait for yet. */
export const writeOnce = <Answer>(writer: Writer, work: (db: Database) => Promise<Answer>) =>
  inTransaction(writer.db, (db) => oncePerKey(writer, db, () => work(db)));

/**
 * Raises the seller's revision before looking at keys and rules. That one row lock puts a seller's
 * writes in order on every server, which rules out overselling, overlaps and missed changes.
 */
export async function writeForSeller<Answer>(
  writer: Writer,
  sellerId: string,
  work: (write: Write) => Promise<Answer>,
): Promise<Answer> {
  const tasks: ((services: Services) => void)[] = [];
  const answer = await inTransaction(writer.db, async (db) => {
    const { revision } = await db
      .updateTable('sellers')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .where('id', '=', sellerId)
      .returning('revision')
      .executeTakeFirstOrThrow(() => notFound('seller'));
    return oncePerKey(writer, db, () =>
      work({ db, sellerId, revision, now: writer.now(), afterCommit: (task) => tasks.push(task) }),
    );
  });
  for (const task of tasks) task(writer);
  return answer;
}
