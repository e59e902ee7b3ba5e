import type { ErrorCode } from '@domain/errorCodes';

/** The API understood and said no. Asking again would not help. */
export interface Refusal {
  kind: 'refused';
  status: number;
  code: ErrorCode;
  fields?: Record<string, string>;
  /** With a conflict: the server's record. */
  record?: unknown;
  openReservations?: number;
}

export type Failure =
  | Refusal
  /** No answer, or one that is not the API's, such as a Wi-Fi login page. */
  | { kind: 'unreachable' }
  /** A 5xx or a 429. */
  | { kind: 'busy'; status: number }
  | { kind: 'signed_out' };

export class BackendError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind === 'refused' ? failure.code : failure.kind);
    this.name = 'BackendError';
  }
}

/** Null for an error that did not come from talking to the backend. */
export const failureOf = (error: unknown) => (error instanceof BackendError ? error.failure : null);

export function refusalOf(error: unknown): Refusal | null {
  const failure = failureOf(error);
  return failure?.kind === 'refused' ? failure : null;
}
