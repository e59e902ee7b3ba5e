import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { daySchema } from '@domain/schemas/fields';
import { pageSchema, pagingSchema } from '@domain/schemas/page';
import { newSlotsSchema, slotEditSchema, slotSchema } from '@domain/schemas/slot';

import { createSlots, deleteSlot, editSlot } from './planSlots';
import { listSlots, requireSlot } from './slots';
import { answerPage, forSeller, type SellerEnv, sellerScope, sellerWrite } from '../http/access';
import { idParam, json, jsonBody, keyHeader, noContent, queryOf, refusals } from '../http/describe';
import { createRouter } from '../http/router';

export const slotRoutes = createRouter<SellerEnv>()
  .openapi(
    createRoute({
      ...forSeller,
      method: 'get',
      path: '/slots',
      operationId: 'listSlots',
      summary: 'List the slots that start on the days `from` to `to`',
      request: {
        query: queryOf(pagingSchema.extend({ from: daySchema.optional(), to: daySchema.optional() })),
      },
      responses: { 200: json(pageSchema(slotSchema), 'Slots by their start.'), ...refusals() },
    }),
    async (c) => answerPage(c, await listSlots(sellerScope(c), c.req.valid('query'))),
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'post',
      path: '/slots',
      operationId: 'createSlots',
      summary: 'Create a slot or a weekly series, all or nothing',
      description: '`repeatWeeks` counts the first slot too. Repeats keep the Zurich wall-clock times.',
      request: { headers: keyHeader, body: jsonBody(newSlotsSchema) },
      responses: {
        201: json(z.object({ items: z.array(slotSchema) }), 'The new slots, all open.'),
        ...refusals('overlap'),
      },
    }),
    async (c) => c.json(await sellerWrite(c, (write) => createSlots(write, c.req.valid('json'))), 201),
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'get',
      path: '/slots/{id}',
      operationId: 'readSlot',
      summary: 'Read a slot',
      request: { params: idParam },
      responses: {
        200: json(slotSchema, 'A slot that has ended reads as closed.'),
        ...refusals('not_found'),
      },
    }),
    async (c) => c.json(await requireSlot(sellerScope(c), c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'put',
      path: '/slots/{id}',
      operationId: 'editSlot',
      summary: 'Change, open or close a slot',
      request: { params: idParam, headers: keyHeader, body: jsonBody(slotEditSchema) },
      responses: {
        200: json(slotSchema, 'The slot.'),
        ...refusals('not_found', 'overlap', 'slot_ended', 'below_booked'),
      },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await sellerWrite(c, (write) => editSlot(write, id, c.req.valid('json'))), 200);
    },
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'delete',
      path: '/slots/{id}',
      operationId: 'deleteSlot',
      summary: 'Delete a slot, and with `following` the later ones of its series',
      request: {
        params: idParam,
        query: queryOf(z.object({ following: z.enum(['true', 'false']).optional() })),
        headers: keyHeader,
      },
      responses: { ...noContent, ...refusals('not_found', 'slot_reserved') },
    }),
    async (c) => {
      const following = c.req.valid('query').following === 'true';
      await sellerWrite(c, (write) => deleteSlot(write, c.req.valid('param').id, following));
      return c.body(null, 204);
    },
  );
