import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import { DATABASE_URL_FORMS, isDatabaseUrl } from '../db/databaseUrl';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const wholeNumber = (max: number) =>
  z
    .string()
    .trim()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= max, `must be a whole number from 0 to ${max}`)
    .transform(Number);

const settingsSchema = z.object({
  PORT: wholeNumber(65_535).default(8080),
  HOST: z.string().trim().default('127.0.0.1'),
  DATABASE_URL: z
    .string()
    .trim()
    .refine(isDatabaseUrl, `must be ${DATABASE_URL_FORMS}`)
    .default('file:gerla.db'),
  GERLA_OPERATOR_KEY: z
    .string()
    .trim()
    .regex(/^[ -~]+$/, 'must be plain ASCII, since it travels in a header')
    .optional(),
  GERLA_PUSH_SENDER: z.string().trim().optional(),
  GERLA_PROXY_HOPS: wholeNumber(9).default(0),
  GERLA_LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
});

/** A blank setting counts as not set. No message quotes a value, which may be a secret. */
export function readSettings() {
  const { data, error } = settingsSchema.safeParse(pickBy(process.env, (value) => value?.trim()));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  return data;
}
