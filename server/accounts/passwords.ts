import { scrypt, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';

import { isSameSecret, randomSecret } from '../secrets';

export type PasswordCost = Required<Pick<ScryptOptions, 'N' | 'r' | 'p'>>;

/** Five passes over 16 MB rather than one over 128 MB, which a small machine cannot spare. */
export const PASSWORD_COST: PasswordCost = { N: 2 ** 14, r: 8, p: 5 };

const deriveKey = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** The hash names its cost, so that a later release can raise it. */
export async function hashPassword(password: string, cost: PasswordCost, salt = randomSecret(16)) {
  // Keyboards differ in whether ü is one character or two.
  const key = await deriveKey(password.normalize(), salt, 32, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('hex')].join('$');
}

export async function matchesPassword(password: string, hash: string): Promise<boolean> {
  const [, N, r, p, salt] = hash.split('$');
  return isSameSecret(await hashPassword(password, { N: Number(N), r: Number(r), p: Number(p) }, salt), hash);
}
