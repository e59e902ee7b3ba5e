import { BackendError, type Failure, type Refusal } from './failure';
import type { BackendRequest, BackendResponse, Transport } from './transport';

export interface Call<Answer> extends BackendRequest {
  /** A field of the answer that tells it from a Wi-Fi login page's, or null where the answer is 204. */
  expect: keyof Answer | null;
}

const has = (body: unknown, field: PropertyKey) => typeof body === 'object' && body !== null && field in body;

function failureIn({ status, body }: BackendResponse): Failure {
  if (status >= 500 || status === 429) return { kind: 'busy', status };
  // Gateways and hotspots send errors too, as pages or with a number for a code.
  const fromTheApi = has(body, 'message') && typeof (body as Refusal).code === 'string';
  if (status < 400 || !fromTheApi) return { kind: 'unreachable' };
  return { ...(body as Refusal), kind: 'refused', status };
}

/** Makes one call. Anything but the expected answer is thrown as a BackendError. */
export async function ask<Answer>(transport: Transport, { expect, ...request }: Call<Answer>) {
  const response = await transport(request).catch(() => {
    throw new BackendError({ kind: 'unreachable' });
  });
  const { status, body, date } = response;
  const asExpected = expect === null ? status === 204 : status < 300 && has(body, expect);
  if (!asExpected) throw new BackendError(failureIn(response));
  return { answer: body as Answer, date };
}
