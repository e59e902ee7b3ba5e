import type { Transport } from '@/services/backend/transport';

import type { Backend } from './backend';

/** What lies between the phone and its backend. */
export const network = { backend: null as Backend | null, online: true };

/** The backend's clock follows the phone's, so that Jest's fake timers move both. */
export async function reachBackend(path: string, init: RequestInit = {}) {
  if (!network.backend || !network.online) throw new Error('Network request failed');
  network.backend.clock.set(Date.now());
  return network.backend.send(path, init);
}

export const transport: Transport = async ({ method, path, query = {}, body, headers }) => {
  const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await reachBackend(`/api${path}?${search}`, {
    method,
    headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
};
