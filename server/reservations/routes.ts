import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { omissible } from '@domain/schemas/fields';
import { pageSchema, pagingSchema } from '@domain/schemas/page';
import {
  reservationFilterSchema,
  reservationSchema,
  scanResultSchema,
  transitionSchema,
} from '@domain/schemas/reservation';

import { moveReservation } from './moveReservation';
import { listReservations, requireReservation, scan } from './reservations';
import { answerPage, forSeller, type SellerEnv, sellerScope, sellerWrite } from '../http/access';
import { idParam, json, jsonBody, keyHeader, queryOf, refusals } from '../http/describe';
import { createRouter } from '../http/router';

const scannedSchema = z
  .object({ token: omissible(z.string()), code: omissible(z.string()) })
  .refine(({ token, code }) => token !== undefined || code !== undefined, {
    path: ['token'],
    error: 'A scan needs a token or a code.',
  });

export const reservationRoutes = createRouter<SellerEnv>()
  .openapi(
    createRoute({
      ...forSeller,
      method: 'get',
      path: '/reservations',
      operationId: 'listReservations',
      summary: 'List and search the reservations',
      description: 'Days mean the day on which the slot starts. `q` searches codes and customer names.',
      request: { query: queryOf(reservationFilterSchema.extend(pagingSchema.shape)) },
      responses: {
        200: json(pageSchema(reservationSchema), 'Reservations by their slot’s start.'),
        ...refusals(),
      },
    }),
    async (c) => answerPage(c, await listReservations(sellerScope(c), c.req.valid('query'))),
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'get',
      path: '/reservations/{id}',
      operationId: 'readReservation',
      summary: 'Read a reservation',
      request: { params: idParam },
      responses: { 200: json(reservationSchema, 'The reservation.'), ...refusals('not_found') },
    }),
    async (c) => c.json(await requireReservation(sellerScope(c), c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'post',
      path: '/reservations/{id}/transition',
      operationId: 'moveReservation',
      summary: 'Move a reservation to another status',
      description:
        'Cancelling needs a reason. `at` is when the seller acted, held between the last history entry and now.',
      request: { params: idParam, headers: keyHeader, body: jsonBody(transitionSchema) },
      responses: {
        200: json(reservationSchema, 'The reservation.'),
        ...refusals('not_found', 'invalid_transition'),
      },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      const move = { ...c.req.valid('json'), by: 'seller' } as const;
      return c.json(await sellerWrite(c, (write) => moveReservation(write, id, move)), 200);
    },
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'post',
      path: '/scan',
      operationId: 'scan',
      summary: 'Judge a QR token or a typed code, changing nothing',
      request: { body: jsonBody(scannedSchema) },
      responses: {
        200: json(scanResultSchema, 'The verdict, with the reservation if it is this seller’s.'),
        ...refusals(),
      },
    }),
    async (c) => c.json(await scan(sellerScope(c), c.req.valid('json')), 200),
  );
