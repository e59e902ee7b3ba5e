import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';

import type { Context, TypedResponse } from 'hono';
import { accepts } from 'hono/accepts';

const WORTH_COMPRESSING = 2 * 1024;
/** Below this, handing the work to another thread takes longer than doing it. */
const WORTH_A_THREAD = 64 * 1024;
const FAST = { level: 1 };

const gzipInThread = promisify(gzip);

const takesGzip = (c: Context) =>
  accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' }) === 'gzip';

async function encode(c: Context, text: string) {
  if (text.length < WORTH_COMPRESSING) return text;
  c.header('Vary', 'Accept-Encoding');
  if (!takesGzip(c)) return text;
  c.header('Content-Encoding', 'gzip');
  return text.length < WORTH_A_THREAD ? gzipSync(text, FAST) : gzipInThread(text, FAST);
}

/** `c.json` for answers that can be large. Hono's own compression streams, at several times the CPU. */
export async function compressedJson<Body>(c: Context, body: Body) {
  const response = c.newResponse(await encode(c, JSON.stringify(body)), 200, {
    'Content-Type': 'application/json',
  });
  return response as Response & TypedResponse<Body, 200, 'json'>;
}
