import { createRoute } from '@hono/zod-openapi';

import { offerEditSchema, offerSchema } from '@domain/schemas/offer';
import { pageSchema, pagingSchema } from '@domain/schemas/page';

import { deleteOffer, saveOffer } from './editOffer';
import { listOffers } from './offers';
import { answerPage, forSeller, type SellerEnv, sellerScope, sellerWrite } from '../http/access';
import { idParam, json, jsonBody, keyHeader, noContent, queryOf, refusals } from '../http/describe';
import { createRouter } from '../http/router';

export const offerRoutes = createRouter<SellerEnv>()
  .openapi(
    createRoute({
      ...forSeller,
      method: 'get',
      path: '/offers',
      operationId: 'listOffers',
      summary: 'List the offers',
      request: { query: queryOf(pagingSchema) },
      responses: { 200: json(pageSchema(offerSchema), 'Offers, oldest first.'), ...refusals() },
    }),
    async (c) => answerPage(c, await listOffers(sellerScope(c), c.req.valid('query'))),
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'put',
      path: '/offers/{id}',
      operationId: 'saveOffer',
      summary: 'Create or change an offer',
      description:
        'A new offer needs `name` and `priceRappen`. A field left out keeps its value. Send `stock` with `baseStock`, the figure that the edit began from.',
      request: { params: idParam, headers: keyHeader, body: jsonBody(offerEditSchema) },
      responses: { 200: json(offerSchema, 'The offer.'), ...refusals('not_found', 'stock_changed') },
    }),
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await sellerWrite(c, (write) => saveOffer(write, id, c.req.valid('json'))), 200);
    },
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'delete',
      path: '/offers/{id}',
      operationId: 'deleteOffer',
      summary: 'Delete an offer with its photos',
      request: { params: idParam, headers: keyHeader },
      responses: { ...noContent, ...refusals('not_found', 'offer_reserved') },
    }),
    async (c) => {
      await sellerWrite(c, (write) => deleteOffer(write, c.req.valid('param').id));
      return c.body(null, 204);
    },
  );
