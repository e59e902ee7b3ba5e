import type { Context, MiddlewareHandler } from 'hono';
import { createMiddleware } from 'hono/factory';

import type { Page } from '@domain/schemas/page';

import { limitJson, requireUtf8 } from './bodyChecks';
import { compressedJson } from './compressedJson';
import type { AppEnv } from './router';
import { type Caller, findCaller } from '../accounts/caller';
import { type Scope, type Write, writeForSeller, type Writer } from '../db/write';
import { Refusal } from '../refusal';
import { isSameSecret } from '../secrets';

export interface SellerEnv extends AppEnv {
  Variables: AppEnv['Variables'] & { caller: Caller };
}

const bearerToken = (c: Context) => /^Bearer +(.+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];

export const requireSeller = createMiddleware<SellerEnv>(async (c, next) => {
  const token = bearerToken(c);
  const caller = token && (await findCaller(c.var.services, token));
  if (!caller) throw new Refusal('unauthorized', 'The access token is missing, wrong or expired.');
  c.set('caller', caller);
  await next();
});

export const requireOperator = createMiddleware<AppEnv>(async (c, next) => {
  const token = bearerToken(c);
  const { operatorKey } = c.var.services;
  if (!token || !operatorKey || !isSameSecret(token, operatorKey)) {
    throw new Refusal('unauthorized', 'The operator key is missing or wrong.');
  }
  await next();
});

function guardedBy(scheme: 'seller' | 'operator', guard: MiddlewareHandler) {
  return { tags: [scheme], security: [{ [scheme]: [] }], middleware: [guard, limitJson, requireUtf8] };
}

/** Every route starts from one of these three, which says who may call it. */
export const forSeller = guardedBy('seller', requireSeller);
export const forOperator = guardedBy('operator', requireOperator);
export const forAnyone = { tags: ['public'], security: [], middleware: [limitJson, requireUtf8] };

function writerFor<Env extends AppEnv>(c: Context<Env>, caller: string): Writer {
  const key = c.req.header('Idempotency-Key');
  // An id may come in either case.
  const request = `${c.req.method} ${c.req.path.toLowerCase()}`;
  const requestKey = key ? { caller, key, request } : undefined;
  return { ...c.var.services, requestKey };
}

export const operatorWriter = (c: Context<AppEnv>) => writerFor(c, 'operator');

export function sellerWrite<Answer>(c: Context<SellerEnv>, work: (write: Write) => Promise<Answer>) {
  const sellerId = c.var.caller.seller.id;
  return writeForSeller(writerFor(c, sellerId), sellerId, work);
}

/** The signed-in seller's records, to read. */
export function sellerScope(c: Context<SellerEnv>): Scope {
  const { services, caller } = c.var;
  return { db: services.db, sellerId: caller.seller.id, now: services.now() };
}

/** Adds the revision from which the signed-in seller can follow the list's changes. */
export const answerPage = <Item>(c: Context<SellerEnv>, page: Omit<Page<Item>, 'revision'>) =>
  compressedJson(c, { ...page, revision: c.var.caller.revision });
