import countBy from 'lodash/countBy';
import times from 'lodash/times';

/** Calls routes under /api over HTTP. Unlike the app's client, it hands back refusals as they came. */
export function createClient(url: string, headers: Record<string, string> = {}) {
  async function call(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answer = response.headers.get('Content-Type')?.includes('json')
      ? JSON.parse(bytes.toString())
      : bytes;
    return { status: response.status, headers: response.headers, body: answer };
  }

  return {
    call,
    get: (path: string) => call('GET', path),
    post: (path: string, body?: unknown) => call('POST', path, body),
    put: (path: string, body?: unknown) => call('PUT', path, body),
    delete: (path: string) => call('DELETE', path),
    /** Follows a root-relative link from an answer. */
    follow: (link: string) => call('GET', link.replace(/^\/api/, '')),
    with: (more: Record<string, string>) => createClient(url, { ...headers, ...more }),
    as: (token: string) => createClient(url, { ...headers, Authorization: `Bearer ${token}` }),
    keyed: (key: string) => createClient(url, { ...headers, 'Idempotency-Key': key }),
    at: (otherUrl: string) => createClient(otherUrl, headers),
  };
}

type Answer = Awaited<ReturnType<ReturnType<typeof createClient>['call']>>;

/** The body of an answer that must be a success. */
export async function succeeded(answering: Promise<Answer>) {
  const { status, body } = await answering;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** `200`, or `409 overlap` for a refusal. */
export const outcome = ({ status, body }: Answer) => (status < 300 ? `${status}` : `${status} ${body.code}`);

/** Sends requests all at once, and counts their outcomes. */
export const tally = async (count: number, send: (index: number) => Promise<Answer>) =>
  countBy(await Promise.all(times(count, send)), outcome);

export function formWith(file: Uint8Array | string, fields: Record<string, string | number> = {}) {
  const form = new FormData();
  form.append('file', new File([file], 'upload.jpg', { type: 'image/jpeg' }));
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  return form;
}
