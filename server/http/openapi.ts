import type { OpenAPIHono } from '@hono/zod-openapi';
import once from 'lodash/once';
import { z } from 'zod';

import { documentSchema } from '@domain/schemas/document';
import { offerSchema, photoSchema } from '@domain/schemas/offer';
import { reservationSchema } from '@domain/schemas/reservation';
import { sellerSchema } from '@domain/schemas/seller';
import { slotSchema } from '@domain/schemas/slot';

import { compressedJson } from './compressedJson';
import { errorSchema } from './describe';
import type { AppEnv } from './router';
import { version } from '../../package.json';

/** Named, so that a generated client has one type for each. */
const NAMED_SCHEMAS = {
  Seller: sellerSchema,
  Offer: offerSchema,
  Photo: photoSchema,
  PickupSlot: slotSchema,
  Reservation: reservationSchema,
  Document: documentSchema,
  Error: errorSchema,
};
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) z.globalRegistry.add(schema, { id });

/** Serves the description of the routes, made from the schemas that validate them. */
export function serveOpenApi(api: OpenAPIHono<AppEnv>) {
  const bearer = (name: string, description: string) =>
    api.openAPIRegistry.registerComponent('securitySchemes', name, {
      type: 'http',
      scheme: 'bearer',
      description,
    });
  bearer('seller', 'The access token from /auth/sign-in or /auth/refresh.');
  bearer('operator', 'The server’s GERLA_OPERATOR_KEY.');

  const describe = once(() =>
    api.getOpenAPI31Document({
      openapi: '3.1.0',
      info: {
        title: 'Gerla',
        version,
        description:
          'Amounts are whole rappen, instants are UTC, and a day is a calendar day in Europe/Zurich.',
      },
      servers: [{ url: '/api' }],
    }),
  );
  api.get('/openapi.json', (c) => compressedJson<object>(c, describe()));
}
