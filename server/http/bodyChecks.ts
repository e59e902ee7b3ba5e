import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { fileTooLarge, Refusal } from '../refusal';

const JSON_BYTES = 64 * 1024;

function limitBody(maxSize: number, refusal: () => Refusal): MiddlewareHandler {
  const limit = bodyLimit({
    maxSize,
    onError: () => {
      throw refusal();
    },
  });
  // Merely asking a request for its body is costly, and polls have none.
  return (c, next) => (c.req.method === 'GET' ? next() : limit(c, next));
}

export const limitJson = limitBody(
  JSON_BYTES,
  () => new Refusal('too_large', `The body is over the limit of ${JSON_BYTES / 1024} KB.`),
);

/** Leaves room for the form around the file, whose own size is checked once it is unpacked. */
export const limitUpload = (fileBytes: number) =>
  limitBody(fileBytes + JSON_BYTES, () => fileTooLarge(fileBytes));

/** Many HTTP clients declare JSON on every request, also on one without a body. */
export const allowNoBody: MiddlewareHandler = (c, next) => {
  if (c.req.header('Content-Length') === '0') c.req.raw.headers.delete('Content-Type');
  return next();
};
