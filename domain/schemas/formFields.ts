import { z } from 'zod';

import type { Reading } from '../typedInput';

/** Word and PDF viewers paste these for line breaks and hyphens. The seller cannot see them to delete them. */
const INVISIBLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

export const pasted = z
  .string()
  .overwrite((text) => text.replace(/\r\n?|[\v\f]/g, '\n').replace(INVISIBLE, ''));
export const pastedLine = pasted.overwrite((text) => text.replace(/[\t\n]+/g, ' '));

/** The reading's problem becomes the message, which the form puts into words. */
export const typed = <Value>(read: (text: string) => Reading<Value, string>) =>
  z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
