import { setTimeout as sleep } from 'node:timers/promises';

import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Context, MiddlewareHandler } from 'hono';

import { ERROR_STATUS, type ErrorCode } from '@domain/errorCodes';
import { LIMITS } from '@domain/limits';
import type { Page } from '@domain/schemas/page';

import type { Switches } from './switches';
import type { Send } from '../marketplace/apiCaller';

export interface NodeEnv {
  Bindings: HttpBindings;
}

const WIFI_LOGIN = '<!doctype html><title>Free Wi-Fi</title><h1>Accept the terms to go online</h1>';
const FROM_ANY_ORIGIN = { 'Access-Control-Allow-Origin': '*' };

const refuse = (c: Context, code: ErrorCode, record?: unknown) =>
  c.json({ code, message: 'A switch of the stand-in is on.', record }, ERROR_STATUS[code], FROM_ANY_ORIGIN);

/** With some noise first, since a browser silently repeats a request whose connection closes without a byte. */
function dropConnection(c: Context<NodeEnv>) {
  c.env.incoming.socket.end('no signal\r\n');
  c.res = undefined;
  c.res = RESPONSE_ALREADY_SENT;
}

async function conflict(c: Context, send: Send) {
  const [, , area, id] = c.req.path.split('/');
  const path = area === 'reservations' ? `/api/${area}/${id}` : `/api/${area}?limit=${LIMITS.pageSize}`;
  const answer = await send(path, { headers: { Authorization: c.req.header('Authorization') ?? '' } });
  if (!answer.ok) return answer;
  if (area === 'reservations') return refuse(c, 'invalid_transition', await answer.json());

  const { items } = (await answer.json()) as Page<{ id: string }>;
  const record = items.find((item) => item.id === id);
  return refuse(c, area === 'slots' ? 'slot_ended' : 'stock_changed', record);
}

/** Makes the seller's routes misbehave as the switches say. The marketplace has a line of its own. */
export function faults(switches: Switches, send: Send): MiddlewareHandler<NodeEnv> {
  return async (c, next) => {
    if (c.req.method === 'OPTIONS' || c.req.path.startsWith('/api/operator/')) return next();

    const fault = switches.strike(`${c.req.method} ${c.req.path}`);
    const { latencyMs } = switches.get();
    if (latencyMs > 0) await sleep(latencyMs);

    switch (fault) {
      case 'offline':
        return dropConnection(c);
      case 'lost_answer':
        await next();
        return dropConnection(c);
      case 'timeout':
        return RESPONSE_ALREADY_SENT;
      case 'wifi_login':
        return c.html(WIFI_LOGIN, 200, FROM_ANY_ORIGIN);
      case 'unauthorized':
        return refuse(c, c.req.path.endsWith('/sign-in') ? 'wrong_credentials' : 'unauthorized');
      case 'locked':
        return refuse(c, 'account_locked');
      case 'conflict':
        return conflict(c, send);
      case 'server_error':
        return refuse(c, 'internal_error');
      case null:
        return next();
    }
  };
}
