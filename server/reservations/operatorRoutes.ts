import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { offerSchema } from '@domain/schemas/offer';
import { newReservationSchema, reasonSchema, reservationSchema } from '@domain/schemas/reservation';
import { slotSchema } from '@domain/schemas/slot';

import { cancelForCustomer } from './moveReservation';
import { placeReservation } from './placeReservation';
import { requireAnyReservation } from './reservations';
import { readShop } from './shop';
import { forOperator, operatorWriter } from '../http/access';
import { allowNoBody } from '../http/bodyChecks';
import { compressedJson } from '../http/compressedJson';
import { idParam, json, jsonBody, keyHeader, refusals } from '../http/describe';
import { createRouter } from '../http/router';

const shopSchema = z.object({ offers: z.array(offerSchema), slots: z.array(slotSchema) });

export const operatorReservationRoutes = createRouter()
  .openapi(
    createRoute({
      ...forOperator,
      method: 'get',
      path: '/operator/sellers/{id}/shop',
      operationId: 'readShop',
      summary: 'Read what a customer can reserve now',
      request: { params: idParam },
      responses: {
        200: json(shopSchema, 'Active offers in stock, and open slots with room.'),
        ...refusals('not_found'),
      },
    }),
    async (c) => {
      const { db, now } = c.var.services;
      return compressedJson(c, await readShop({ db, sellerId: c.req.valid('param').id, now: now() }));
    },
  )
  .openapi(
    createRoute({
      ...forOperator,
      method: 'post',
      path: '/operator/reservations',
      operationId: 'placeReservation',
      summary: 'Reserve for a customer, all or nothing',
      description:
        'A quantity counts in its offer’s unit: whole for `piece` and `bunch`, else with up to three decimals. The customer’s QR code holds the answer’s `qrToken` and nothing else.',
      request: { headers: keyHeader, body: jsonBody(newReservationSchema) },
      responses: {
        201: json(reservationSchema, 'The pending reservation, priced by the server.'),
        ...refusals('not_found', 'slot_closed', 'slot_full', 'offer_paused', 'out_of_stock'),
      },
    }),
    async (c) => c.json(await placeReservation(operatorWriter(c), c.req.valid('json')), 201),
  )
  .openapi(
    createRoute({
      ...forOperator,
      method: 'get',
      path: '/operator/reservations/{id}',
      operationId: 'readAnyReservation',
      summary: 'Read any seller’s reservation',
      request: { params: idParam },
      responses: { 200: json(reservationSchema, 'The reservation.'), ...refusals('not_found') },
    }),
    async (c) => c.json(await requireAnyReservation(c.var.services.db, c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      ...forOperator,
      middleware: [allowNoBody, ...forOperator.middleware],
      method: 'post',
      path: '/operator/reservations/{id}/cancel',
      operationId: 'cancelForCustomer',
      summary: 'Cancel for the customer',
      request: {
        params: idParam,
        headers: keyHeader,
        body: { ...jsonBody(z.object({ reason: reasonSchema })), required: false },
      },
      responses: {
        200: json(reservationSchema, 'The cancelled reservation.'),
        ...refusals('not_found', 'invalid_transition'),
      },
    }),
    async (c) => {
      const { reason } = c.req.valid('json');
      return c.json(await cancelForCustomer(operatorWriter(c), c.req.valid('param').id, reason), 200);
    },
  );
