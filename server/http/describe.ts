import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import { z } from 'zod';

import { ERROR_STATUS, type ErrorCode, FIELD_CODES } from '@domain/errorCodes';
import { idSchema } from '@domain/schemas/fields';

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS)),
  message: z.string(),
  fields: z
    .record(z.string(), z.enum(FIELD_CODES))
    .optional()
    .describe('With 422: what is wrong with each field.'),
  record: z.looseObject({}).optional().describe('With 409: the server’s record, or the one in the way.'),
  openReservations: z.int().optional().describe('With `offer_reserved`.'),
  retryAfterSeconds: z.int().optional().describe('With `too_many_attempts`.'),
});

export const idParam = z.object({ id: idSchema });

export const keyHeader = z.object({
  'Idempotency-Key': z
    .string()
    .max(255)
    .optional()
    .describe('A repeat gets the first answer and changes nothing.'),
});

export const fileSchema = z.file().meta({ type: 'string', format: 'binary' });

/** An empty value, as in `?status=&q=`, is no filter. */
export function queryOf<Query>(schema: z.ZodType<Query>) {
  const filled: z.ZodType = z.transform((query) => omitBy(query as object, (value) => value === ''));
  return filled.pipe(schema);
}

export const jsonBody = <Schema extends z.ZodType>(schema: Schema) => ({
  required: true,
  content: { 'application/json': { schema } },
});

export const formBody = <Schema extends z.ZodType>(schema: Schema) => ({
  required: true,
  content: { 'multipart/form-data': { schema } },
});

export const json = <Schema extends z.ZodType>(schema: Schema, description: string) => ({
  description,
  content: { 'application/json': { schema } },
});

export const binary = (mediaType: string, description: string) => ({
  description,
  content: { [mediaType]: { schema: fileSchema } },
});

export const noContent = { 204: { description: 'Done.' } };

/** Documents a route's own error codes. Handlers throw them, so they stay out of the handler's return type. */
export function refusals(...codes: ErrorCode[]): object {
  const byStatus = groupBy(codes, (code) => ERROR_STATUS[code]);
  return {
    ...mapValues(byStatus, (group) => json(errorSchema, group.map((code) => `\`${code}\``).join(', '))),
    default: json(
      errorSchema,
      '`unauthorized`, `malformed_body`, `invalid_input`, `too_large`, `internal_error`',
    ),
  };
}
