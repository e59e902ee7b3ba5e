import { Hono } from 'hono';
import { pino } from 'pino';

import { blame } from '@server/cli/failures';
import { readSettings } from '@server/cli/settings';
import { listen } from '@server/listen';
import { loadPushSender } from '@server/push/loadPushSender';

import { customerPage } from './customerPage/customerPage';
import { CUSTOMER_PAGE } from './customerPage/visit';
import { DEMO_DATABASE_URL, prepareDemoDatabase } from './demoDatabase';
import { startDevServer, type DevServerOptions } from './devServer';
import * as printingPushSender from './printingPushSender';
import { loadDemoShop } from './shop/demoShop';
import { describeLogins } from './shop/logins';

/** What the demo and the stand-in take from the settings. A port in use shows here, before any build or wipe. */
export async function demoOptions(host = readSettings().HOST) {
  const { PORT: port, GERLA_OPERATOR_KEY, GERLA_PUSH_SENDER } = readSettings();
  const trial = await listen(new Hono(), { port, host }).catch(blame('Choose another PORT or HOST'));
  await trial.stop();

  return {
    port,
    host,
    operatorKey: GERLA_OPERATOR_KEY,
    pushSender: GERLA_PUSH_SENDER ? await loadPushSender(GERLA_PUSH_SENDER) : printingPushSender,
    logger: pino({ level: 'error' }),
    pages: customerPage,
    load: loadDemoShop,
  } satisfies DevServerOptions;
}

/** The demo keeps its data from one start to the next, unless it is asked for a fresh shop. */
export async function startDemo(options: DevServerOptions, fresh = false) {
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEMO_DATABASE_URL;
  const state = await prepareDemoDatabase(databaseUrl, fresh);
  return startDevServer({ ...options, databaseUrl, load: state === 'empty' ? options.load : undefined });
}

export const describeDemo = (url: string) => `
  App            ${url}
  Customer page  ${url}${CUSTOMER_PAGE}

${describeLogins()}
`;
