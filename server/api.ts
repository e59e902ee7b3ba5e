import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { operatorAccountRoutes } from './accounts/operatorRoutes';
import { settingsRoutes, signInRoutes } from './accounts/routes';
import { changeRoutes } from './changes/routes';
import { readInstallation } from './db/installation';
import { operatorDocumentRoutes } from './documents/operatorRoutes';
import { documentFileRoutes, documentRoutes } from './documents/routes';
import { forAnyone } from './http/access';
import { json, refusals } from './http/describe';
import { answerPreflight, apiHeaders } from './http/headers';
import { serveOpenApi } from './http/openapi';
import { requestLog } from './http/requestLog';
import { createRouter } from './http/router';
import { offerRoutes } from './offers/routes';
import { photoFileRoutes, photoRoutes } from './photos/routes';
import { notFound } from './refusal';
import { operatorReservationRoutes } from './reservations/operatorRoutes';
import { reservationRoutes } from './reservations/routes';
import { slotRoutes } from './slots/routes';

const health = createRoute({
  ...forAnyone,
  method: 'get',
  path: '/health',
  operationId: 'checkHealth',
  summary: 'Check that the server reaches its database',
  responses: { 200: json(z.object({ status: z.literal('ok') }), 'Ready.'), ...refusals() },
});

/** Everything under /api. */
export function createApi() {
  const api = createRouter();
  api.use(apiHeaders);
  api.options('*', answerPreflight);
  api.use(requestLog);

  api.openapi(health, async (c) => {
    await readInstallation(c.var.services.db);
    return c.json({ status: 'ok' as const }, 200);
  });
  api.route('/', signInRoutes);
  api.route('/', settingsRoutes);
  api.route('/', offerRoutes);
  api.route('/', photoRoutes);
  api.route('/', photoFileRoutes);
  api.route('/', slotRoutes);
  api.route('/', reservationRoutes);
  api.route('/', changeRoutes);
  api.route('/', documentRoutes);
  api.route('/', documentFileRoutes);
  api.route('/', operatorAccountRoutes);
  api.route('/', operatorReservationRoutes);
  api.route('/', operatorDocumentRoutes);
  serveOpenApi(api);

  api.all('*', () => {
    throw notFound('route');
  });
  return api;
}
