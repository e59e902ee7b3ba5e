import { z } from 'zod';

import { toIso } from '../zurichTime';

/** Control characters other than tab and line breaks, and half a surrogate pair: no database keeps them. */
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

/** Keeps years at four digits, so that instants sort as text. */
const inThisEra = z.refine<string>((value) => value >= '1970' && value < '3000', {
  abort: true,
  error: 'The year must lie between 1970 and 2999.',
});

export const idSchema = z.guid().toLowerCase();

/** ISO 8601 may leave out the seconds and the colon of an offset, as Java and strftime do. zod wants both. */
const spelledOut = (instant: string) =>
  instant.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

export const anyInstantSchema = z
  .string()
  .overwrite(spelledOut)
  .check(
    z.iso.datetime({
      offset: true,
      abort: true,
      error: 'An instant must be ISO 8601 with a zone, such as 2027-03-06T08:00:00Z.',
    }),
  );

/** Any offset goes in; UTC to the millisecond comes out. */
export const instantSchema = anyInstantSchema.check(inThisEra).overwrite(toIso);

export const daySchema = z.iso
  .date({ abort: true, error: 'A day must exist and be written like 2027-03-31.' })
  .check(inThisEra);

/** Left out or null, which is what many HTTP clients send for a field that was not set. */
export const omissible = <Schema extends z.ZodType>(schema: Schema) =>
  schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();

/** Text that a person typed, without its outer spaces. */
export const textSchema = (min: number, max: number) =>
  z
    .string()
    .normalize()
    .trim()
    .min(min)
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), 'The text holds a control character.');
