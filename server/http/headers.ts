import { cors } from 'hono/cors';
import { createMiddleware } from 'hono/factory';
import { secureHeaders } from 'hono/secure-headers';

import type { AppEnv } from './router';

export const IMMUTABLE = 'public, max-age=31536000, immutable';

const HTTPS_ONLY = 'max-age=15552000';

/** Any origin may call the API: it takes bearer tokens, never cookies. */
const API_HEADERS = Object.entries({
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': 'Date, Retry-After, Content-Disposition',
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': HTTPS_ONLY,
  'X-Content-Type-Options': 'nosniff',
});

/** Set before the handler runs, which lets it override them and spares rebuilding each response. */
export const apiHeaders = createMiddleware<AppEnv>((c, next) => {
  for (const [name, value] of API_HEADERS) c.header(name, value);
  // The app corrects a wrong phone clock with it.
  c.header('Date', new Date(c.var.services.now()).toUTCString());
  return next();
});

export const answerPreflight = cors({ allowMethods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: 7200 });

export const webHeaders = secureHeaders({
  strictTransportSecurity: HTTPS_ONLY,
  permissionsPolicy: { camera: ['self'], microphone: [], geolocation: [] },
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    // The QR decoder is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    // Picked photos, saved PDFs and the packing list reach the page as blobs.
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    workerSrc: ["'self'", 'blob:'],
    frameSrc: ["'self'", 'blob:'],
    objectSrc: ['blob:'],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
  },
});
