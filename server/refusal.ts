import type { ErrorCode, FieldCode } from '@domain/errorCodes';

interface Details {
  fields?: Record<string, FieldCode>;
  /** The server's record, which wins a conflict. */
  record?: object;
  openReservations?: number;
  retryAfterSeconds?: number;
}

/** A request that Gerla turns down on purpose. Thrown inside a write, it undoes the whole write. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export const notFound = (thing: string) => new Refusal('not_found', `There is no such ${thing}.`);

export const invalidField = (field: string, code: FieldCode, message: string) =>
  new Refusal('invalid_input', message, { fields: { [field]: code } });

export const fileTooLarge = (limitBytes: number) =>
  new Refusal('too_large', `The file is over the limit of ${limitBytes / 2 ** 20} MB.`);
