import { hash, randomBytes, timingSafeEqual } from 'node:crypto';

export const randomSecret = (bytes = 32) => randomBytes(bytes).toString('hex');

export const sha256 = (text: string) => hash('sha256', text, 'base64url');

/** Takes as long wherever the two differ, and whatever their lengths. */
export const isSameSecret = (given: string, expected: string) =>
  timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
