import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { ERROR_STATUS } from '@domain/errorCodes';

import type { AppEnv } from './router';
import { loggable } from '../logging';
import { Refusal } from '../refusal';

function toRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  // Only the body parsers throw these.
  if (error instanceof HTTPException) {
    return new Refusal(
      'malformed_body',
      'The body must be JSON, or multipart for an upload, with that Content-Type.',
    );
  }
  return new Refusal('internal_error', 'The server could not handle the request.');
}

export const answerError: ErrorHandler<AppEnv> = (error, c) => {
  const { code, message, details } = toRefusal(error);
  if (code === 'internal_error') c.var.services.logger.error({ error: loggable(error) }, 'request failed');
  if (details.retryAfterSeconds) c.header('Retry-After', String(details.retryAfterSeconds));
  return c.json({ code, message, ...details }, ERROR_STATUS[code]);
};
