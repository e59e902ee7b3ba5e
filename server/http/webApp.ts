import { extname } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

import { IMMUTABLE, webHeaders } from './headers';

/** Expo names each bundle and asset after the MD5 of its content. */
const HASHED = /[.-][0-9a-f]{32}[.@][^/]*$/;

const isAsset = (path: string) => extname(path) !== '' || /^\/(_expo|assets)\//.test(path);

/** Serves the web build. The app does its own routing, so every page is index.html. */
export function createWebApp(root: string) {
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return new Hono().get(
    '*',
    webHeaders,
    compress(),
    async (c, next) => {
      await next();
      c.header('Cache-Control', c.res.ok && HASHED.test(c.req.path) ? IMMUTABLE : 'no-cache');
    },
    serveStatic({ root, precompressed: true }),
    // A missing script must fail as one, not arrive as a page.
    (c, next) => (isAsset(c.req.path) ? next() : page(c, next)),
  );
}
