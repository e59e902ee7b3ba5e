import { createHmac } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import { Refusal } from '../refusal';
import { isSameSecret } from '../secrets';

const LINK_LIFE_MS = 10 * millisecondsInMinute;

export interface Signer {
  linkSecret: string;
  now: number;
}

export interface Link {
  id: string;
  expires: string;
  signature: string;
}

const sign = (linkSecret: string, id: string, expires: string) =>
  createHmac('sha256', linkSecret).update(`${id} ${expires}`).digest('hex');

/** The link carries its own proof, because a phone's browser cannot be given a header. */
export function signedFileUrl(id: string, { linkSecret, now }: Signer): string {
  const expires = String(now + LINK_LIFE_MS);
  return `/api/documents/${id}/file?expires=${expires}&signature=${sign(linkSecret, id, expires)}`;
}

export function checkLink({ id, expires, signature }: Link, { linkSecret, now }: Signer) {
  if (!isSameSecret(signature, sign(linkSecret, id, expires))) {
    throw new Refusal('link_invalid', 'This link is not valid.');
  }
  if (Number(expires) <= now)
    throw new Refusal('link_expired', 'This link has expired. Open the document from the app again.');
}
