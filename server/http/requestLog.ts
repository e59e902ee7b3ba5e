import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';

import { clientAddress } from './clientAddress';
import type { AppEnv } from './router';
import { Refusal } from '../refusal';

/** Asked for every few seconds, so they would drown all else. */
const ROUTINE = ['/api/changes', '/api/health'];

/** Logs the route's pattern, never the URL, which can hold a customer's name or a link's signature. */
export const requestLog = createMiddleware<AppEnv>(async (c, next) => {
  const started = performance.now();
  await next();

  const { logger } = c.var.services;
  const route = routePath(c);
  const { status } = c.res;
  const level = status < 400 && ROUTINE.includes(route) ? 'debug' : 'info';
  if (!logger.isLevelEnabled(level)) return;

  const code = c.error instanceof Refusal ? c.error.code : undefined;
  const ms = Math.round(performance.now() - started);
  logger[level]({ method: c.req.method, route, status, code, ms, client: clientAddress(c) }, 'request');
});
