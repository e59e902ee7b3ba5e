import { type Logger, pino } from 'pino';

import { PASSWORD_COST, type PasswordCost } from './accounts/passwords';
import type { Database } from './db/tables';
import type { PushSender } from './push/pushSender';
import { randomSecret } from './secrets';

/** All that the server takes from the outside. */
export interface Services {
  db: Database;
  /** The server's only clock, in milliseconds since 1970. */
  now: () => number;
  newToken: (kind: 'access' | 'refresh', sellerId: string) => string;
  passwordCost: PasswordCost;
  logger: Logger;
  /** How many proxies stand in front and add to X-Forwarded-For. */
  proxyHops: number;
  operatorKey?: string;
  pushSender?: PushSender;
}

export type ServiceOptions = Pick<Services, 'db'> & Partial<Services>;

export function createServices({
  now = Date.now,
  newToken = () => randomSecret(),
  passwordCost = PASSWORD_COST,
  logger = pino({ enabled: false }),
  proxyHops = 0,
  ...given
}: ServiceOptions): Services {
  return { now, newToken, passwordCost, logger, proxyHops, ...given };
}
