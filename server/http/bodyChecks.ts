import { isUtf8 } from 'node:buffer';

import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { fileTooLarge, Refusal } from '../refusal';

const JSON_BYTES = 64 * 1024;

/** Merely asking a request for its body is costly, and polls have none. */
const unlessGet =
  (check: MiddlewareHandler): MiddlewareHandler =>
  (c, next) =>
    c.req.method === 'GET' ? next() : check(c, next);

const limitBody = (maxSize: number, refusal: () => Refusal) =>
  unlessGet(
    bodyLimit({
      maxSize,
      onError: () => {
        throw refusal();
      },
    }),
  );

export const limitJson = limitBody(
  JSON_BYTES,
  () => new Refusal('too_large', `The body is over the limit of ${JSON_BYTES / 1024} KB.`),
);

/** Some HTTP clients send Latin-1 by default, which would store Müller with a hole for its ü. */
export const requireUtf8 = unlessGet(async (c, next) => {
  const isReadable = await c.req.arrayBuffer().then(isUtf8, () => false);
  if (!isReadable) throw new Refusal('malformed_body', 'The body must be JSON in UTF-8.');
  await next();
});

/** Leaves room for the form around the file, whose own size is checked once it is unpacked. */
export const limitUpload = (fileBytes: number) =>
  limitBody(fileBytes + JSON_BYTES, () => fileTooLarge(fileBytes));

/** Many HTTP clients declare JSON on every request, also on one without a body. */
export const allowNoBody: MiddlewareHandler = (c, next) => {
  if (c.req.header('Content-Length') === '0') c.req.raw.headers.delete('Content-Type');
  return next();
};
