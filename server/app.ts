import { Hono } from 'hono';

import { createApi } from './api';
import { drawEpoch } from './db/installation';
import { answerError } from './http/errors';
import type { AppEnv } from './http/router';
import { createWebApp } from './http/webApp';
import { createServices, type ServiceOptions } from './services';

export interface AppOptions extends ServiceOptions {
  /** The folder of the web build. Without it, only the API is served. */
  webRoot?: string;
}

/** Starts a server on a database: the API under /api, and the web app on every other path. */
export async function createApp({ webRoot, ...options }: AppOptions) {
  const services = createServices(options);
  await drawEpoch(services.db);

  const app = new Hono<AppEnv>();
  app.use((c, next) => {
    c.set('services', services);
    return next();
  });
  app.onError(answerError);
  app.route('/api', createApi());
  if (webRoot) app.route('/', createWebApp(webRoot));
  return app;
}
