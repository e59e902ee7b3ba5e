import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { pino, stdTimeFunctions } from 'pino';

import { withDatabase } from './databases';
import { blame } from './failures';
import { readSettings } from './settings';
import { createApp } from '../app';
import { startHousekeeping } from '../housekeeping';
import { listen } from '../listen';
import { loadPushSender } from '../push/loadPushSender';
import { createServices, type Services } from '../services';

/** The release build puts the web app beside the bundled command. */
const WEB_ROOT = join(__dirname, 'web');

const SAFE_KEY_LENGTH = 24;
const LAST_PUSHES_MS = 1500;

function warnOfGaps({ logger, operatorKey }: Services, hasWebApp: boolean) {
  if (!hasWebApp) logger.warn(`There is no web build in ${WEB_ROOT}, so only the API is served.`);
  if (!operatorKey) logger.warn('GERLA_OPERATOR_KEY is not set, so the operator routes answer 401.');
  else if (operatorKey.length < SAFE_KEY_LENGTH)
    logger.warn('GERLA_OPERATOR_KEY is short enough to be guessed.');
}

async function serveUntilSignal(services: Services, address: { port: number; host: string }) {
  const hasWebApp = existsSync(WEB_ROOT);
  const app = await createApp({ ...services, webRoot: hasWebApp ? WEB_ROOT : undefined });
  const server = await listen(app, address).catch(
    blame('HOST and PORT name an address that cannot be listened on'),
  );
  const stopHousekeeping = startHousekeeping(services);
  const signalled = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  warnOfGaps(services, hasWebApp);
  services.logger.info({ url: server.url }, 'listening');

  await signalled;
  services.logger.info('stopping');
  await Promise.all([server.stop(), stopHousekeeping()]);
}

export async function serve() {
  const settings = readSettings();
  const options = {
    operatorKey: settings.GERLA_OPERATOR_KEY,
    proxyHops: settings.GERLA_PROXY_HOPS,
    logger: pino({ level: settings.GERLA_LOG_LEVEL, timestamp: stdTimeFunctions.isoTime }),
    pushSender: settings.GERLA_PUSH_SENDER
      ? await loadPushSender(settings.GERLA_PUSH_SENDER).catch(
          blame('GERLA_PUSH_SENDER names a module that cannot be used'),
        )
      : undefined,
  };
  await withDatabase('DATABASE_URL', settings.DATABASE_URL, (db) =>
    serveUntilSignal(createServices({ ...options, db }), { port: settings.PORT, host: settings.HOST }),
  );
  // A push sender's open connections would keep the process alive for ever.
  await setTimeout(LAST_PUSHES_MS, null, { ref: false });
  process.exit();
}
