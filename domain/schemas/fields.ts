import { z } from 'zod';

import { toIso } from '../zurichTime';

/** Control characters other than tab and line breaks, and half a surrogate pair: no database keeps them. */
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;

/** Keeps years at four digits, so that instants sort as text. */
const inThisEra = (value: string) => value >= '1970' && value < '3000';

export const idSchema = z.guid().toLowerCase();

/** Any ISO 8601 instant goes in; UTC to the millisecond comes out. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(inThisEra, { error: 'The year must lie between 1970 and 2999.', abort: true })
  .overwrite(toIso);

export const daySchema = z.iso.date().refine(inThisEra, 'The year must lie between 1970 and 2999.');

/** Text that a person typed, without its outer spaces. */
export const textSchema = (min: number, max: number) =>
  z
    .string()
    .normalize()
    .trim()
    .min(min)
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), 'The text holds a control character.');
