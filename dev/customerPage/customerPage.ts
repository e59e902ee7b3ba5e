import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { build } from 'esbuild';
import { Hono, type Context } from 'hono';
import { getCookie, setCookie } from 'hono/cookie';
import { csrf } from 'hono/csrf';
import once from 'lodash/once';

import { pickLanguage } from '@domain/languages';
import type { Reservation } from '@domain/schemas/reservation';

import { fontPaths } from '../fontPaths';
import { layout } from './layout';
import { readOrder } from './orderForm';
import { lookAtShop } from './shopWindow';
import { texts, type Problem } from './texts';
import { CUSTOMER_PAGE, type Visit } from './visit';
import { RefusedError } from '../marketplace/apiCaller';
import type { Marketplace } from '../marketplace/marketplace';
import { demoSellers } from '../shop/logins';
import type { Switches } from '../standIn/switches';

const SLOW_MS = 3000;
const MINE_COOKIE = 'gerla_demo_reservations';
const MINE_KEPT = 3;

const mineOf = (c: Context) => getCookie(c, MINE_COOKIE)?.split(' ') ?? [];
const isProblem = (code: string): code is Problem => code in texts.en.problem;

/** The marketplace's side of the demo, so that one person can try the whole loop. */
export function customerPage({ operator, shopOf }: Marketplace, switches: Switches) {
  const shops = once(() => Promise.all([shopOf(demoSellers.busy), shopOf(demoSellers.neighbour)]));

  async function show(c: Context, refusal?: Pick<Visit, 'problem' | 'typed'>) {
    const { fault, latencyMs } = switches.get();
    const spoken = c.req.query('language') ?? c.req.header('Accept-Language') ?? '';
    return c.html(
      layout({
        ...(await lookAtShop(operator, ...(await shops()))),
        ...refusal,
        language: pickLanguage(spoken.split(/[,;\s]/)),
        mine: mineOf(c),
        signal: { offline: fault === 'offline', slow: latencyMs > 0 },
      }),
    );
  }

  async function reserve(c: Context, typed: Record<string, string>) {
    const order = readOrder(typed);
    if (order.items.length === 0) return show(c, { problem: 'no_items', typed });

    const { id } = await operator.post<Reservation>('/operator/reservations', order);
    setCookie(c, MINE_COOKIE, [id, ...mineOf(c)].slice(0, MINE_KEPT).join(' '), { path: CUSTOMER_PAGE });
    return c.redirect(`${c.req.url}#mine`, 303);
  }

  async function act(c: Context) {
    const typed = Object.fromEntries(new URLSearchParams(await c.req.text()));
    try {
      if (typed.offline) switches.set({ fault: typed.offline === 'on' ? 'offline' : null });
      else if (typed.slow) switches.set({ latencyMs: typed.slow === 'on' ? SLOW_MS : 0 });
      else if (typed.cancel)
        await operator.post(`/operator/reservations/${encodeURIComponent(typed.cancel)}/cancel`, {});
      else return await reserve(c, typed);
      return c.redirect(c.req.url, 303);
    } catch (error) {
      if (error instanceof RefusedError && isProblem(error.code))
        return show(c, { problem: error.code, typed });
      throw error;
    }
  }

  return new Hono()
    .basePath(CUSTOMER_PAGE)
    .get('/', (c) => show(c))
    .post('/', csrf(), act)
    .get('/page.css', serveStatic({ path: path.join(__dirname, 'page.css') }))
    .get('/title.ttf', serveStatic({ path: fontPaths.title }))
    .get('/text.ttf', serveStatic({ path: fontPaths.text }))
    .get('/page.js', async (c) => {
      const { outputFiles } = await build({
        entryPoints: [path.join(__dirname, 'inBrowser.ts')],
        write: false,
      });
      return c.body(outputFiles[0]?.text ?? '', 200, { 'Content-Type': 'text/javascript' });
    });
}
