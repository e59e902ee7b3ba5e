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
import { accountSchema } from '../accounts/sellers';

/** Named, so that a generated client has one type for each. */
const NAMED_SCHEMAS = {
  Seller: sellerSchema,
  Account: accountSchema,
  Offer: offerSchema,
  Photo: photoSchema,
  PickupSlot: slotSchema,
  Reservation: reservationSchema,
  Document: documentSchema,
  Error: errorSchema,
};
for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) z.globalRegistry.add(schema, { id });

const CONVENTIONS = `- Amounts are whole rappen, instants are UTC, and a day is a calendar day in Europe/Zurich.
- A list comes in pages: send its \`next\` as \`cursor\` until it is null.
- A field left out of a PUT keeps its value.
- The URLs of photos and documents are relative to the server, and need no token.
- Another seller’s record is 404.`;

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
        description: CONVENTIONS,
      },
      servers: [{ url: '/api' }],
    }),
  );
  api.get('/openapi.json', (c) => compressedJson<object>(c, describe()));
}
