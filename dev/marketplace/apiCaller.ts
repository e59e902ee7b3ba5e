import type { ErrorCode } from '@domain/errorCodes';

export type Send = (path: string, init: RequestInit) => Response | Promise<Response>;

export class RefusedError extends Error {
  readonly code: ErrorCode;

  constructor(
    request: string,
    readonly status: number,
    answer: { code: ErrorCode },
  ) {
    super(`${request} answered ${status}: ${JSON.stringify(answer)}`);
    this.code = answer.code;
  }
}

interface Bearer {
  token: () => string | Promise<string>;
  /** Called on a 401, before the one retry. */
  renew?: () => void;
}

/** Calls routes under /api, and throws on any answer that is no success. */
export function createApiCaller(send: Send, bearer?: Bearer) {
  async function attempt(method: string, path: string, body?: object) {
    const headers = new Headers(bearer && { Authorization: `Bearer ${await bearer.token()}` });
    if (!body || body instanceof FormData) return send(`/api${path}`, { method, headers, body });

    headers.set('Content-Type', 'application/json');
    return send(`/api${path}`, { method, headers, body: JSON.stringify(body) });
  }

  const caller =
    (method: string) =>
    async <Answer>(path: string, body?: object): Promise<Answer> => {
      let response = await attempt(method, path, body);
      if (response.status === 401 && bearer?.renew) {
        bearer.renew();
        response = await attempt(method, path, body);
      }
      const answer = response.status === 204 ? null : await response.json();
      if (!response.ok) throw new RefusedError(`${method} ${path}`, response.status, answer);
      return answer as Answer;
    };

  return { get: caller('GET'), post: caller('POST'), put: caller('PUT'), delete: caller('DELETE') };
}

export type ApiCaller = ReturnType<typeof createApiCaller>;

export function multipart(file: Uint8Array, type: string, fields: Record<string, string | number> = {}) {
  const form = new FormData();
  form.append('file', new File([new Uint8Array(file)], 'upload', { type }));
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  return form;
}
