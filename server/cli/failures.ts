import get from 'lodash/get';
import kebabCase from 'lodash/kebabCase';
import type { z } from 'zod';

/** A connection that failed on every address has a code but no message. */
export const describeFailure = (error: unknown): string =>
  get(error, 'message') || get(error, 'code') || String(error);

/** Says in one line which setting or argument a failure comes from. */
export const blame =
  (culprit: string) =>
  (error: unknown): never => {
    throw new Error(`${culprit}: ${describeFailure(error).split('\n', 1)}`);
  };

/** All that a command takes is text. */
const inPlainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'invalid_value') return `It must be one of ${issue.values.join(', ')}.`;
  if (issue.code === 'too_big') return `It can have at most ${issue.maximum} characters.`;
  if (issue.code === 'too_small')
    return issue.input ? `It needs at least ${issue.minimum} characters.` : 'It is empty.';
  return undefined;
};

/** Checks a command's input by the schema of its operator route, and names what is wrong as it was typed. */
export function checkInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.infer<Schema> {
  const result = schema.safeParse(input, { error: inPlainWords });
  if (result.success) return result.data;

  const nameOf = (field: string) => (field === 'password' ? 'The password' : `--${kebabCase(field)}`);
  throw new Error(
    result.error.issues.map(({ path, message }) => `${nameOf(path.join())}: ${message}`).join('\n'),
  );
}
