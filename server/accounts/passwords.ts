import { scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

import { isSameSecret, randomSecret } from '../secrets';

export type PasswordCost = Required<Pick<ScryptOptions, 'N' | 'r' | 'p'>>;

/**
 * Three passes over 32 MB rather than one over 128 MB, which a small machine cannot spare.
 * Less would take more: glibc keeps a smaller block in every thread that has used one.
 */
export const PASSWORD_COST: PasswordCost = { N: 2 ** 15, r: 8, p: 3 };

const MAX_MEMORY = 256 * 2 ** 20;

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** The hash names its cost, so that a later release can raise it. */
export async function hashPassword(password: string, cost: PasswordCost, salt = randomSecret(16)) {
  // Keyboards differ in whether ü is one character or two.
  const key = await deriveKey(password.normalize(), salt, 32, { ...cost, maxmem: MAX_MEMORY });
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('hex')].join('$');
}

export async function matchesPassword(password: string, hash: string): Promise<boolean> {
  const [, N, r, p, salt] = hash.split('$');
  return isSameSecret(await hashPassword(password, { N: Number(N), r: Number(r), p: Number(p) }, salt), hash);
}
