import { isIP, isIPv6 } from 'node:net';

import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';

import type { AppEnv } from './router';

const withoutIPv4Mapping = (address: string) => address.replace(/^::ffff:(?=\d+\.)/i, '');

/** Each declared proxy adds one entry to X-Forwarded-For. Anything before those is the client's own claim. */
export function clientAddress(c: Context<AppEnv>): string {
  const { proxyHops } = c.var.services;
  const forwarded =
    proxyHops > 0 ? c.req.header('X-Forwarded-For')?.split(',').at(-proxyHops)?.trim() : undefined;
  const address = forwarded && isIP(forwarded) ? forwarded : c.env?.incoming?.socket.remoteAddress;
  return withoutIPv4Mapping(address ?? 'unknown');
}

/** An IPv6 line comes with a whole /64 of addresses, which count as one. */
export const networkOf = (address: string) =>
  isIPv6(address) ? expandIPv6(address).toLowerCase().split(':', 4).join(':') : address;
