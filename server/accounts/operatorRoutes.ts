import { createRoute } from '@hono/zod-openapi';

import { pageSchema, pagingSchema } from '@domain/schemas/page';
import { accountEditSchema, newSellerSchema } from '@domain/schemas/seller';

import { accountSchema, addSeller, editAccount, listAccounts } from './sellers';
import { readInstallation } from '../db/installation';
import { forOperator, operatorWriter } from '../http/access';
import { compressedJson } from '../http/compressedJson';
import { idParam, json, jsonBody, keyHeader, queryOf, refusals } from '../http/describe';
import { createRouter } from '../http/router';

export const operatorAccountRoutes = createRouter()
  .openapi(
    createRoute({
      ...forOperator,
      method: 'post',
      path: '/operator/sellers',
      operationId: 'addSeller',
      summary: 'Issue a seller account',
      request: { headers: keyHeader, body: jsonBody(newSellerSchema) },
      responses: { 201: json(accountSchema, 'The new seller.'), ...refusals('email_taken') },
    }),
    async (c) => c.json(await addSeller(operatorWriter(c), c.req.valid('json')), 201),
  )
  .openapi(
    createRoute({
      ...forOperator,
      method: 'get',
      path: '/operator/sellers',
      operationId: 'listAccounts',
      summary: 'List the sellers',
      request: { query: queryOf(pagingSchema) },
      responses: { 200: json(pageSchema(accountSchema), 'Sellers, oldest account first.'), ...refusals() },
    }),
    async (c) => {
      const { db } = c.var.services;
      // Revisions count per seller, so a list across sellers has only the epoch to give.
      const { epoch } = await readInstallation(db);
      return compressedJson(c, { ...(await listAccounts(db, c.req.valid('query'))), revision: epoch });
    },
  )
  .openapi(
    createRoute({
      ...forOperator,
      method: 'put',
      path: '/operator/sellers/{id}',
      operationId: 'editAccount',
      summary: 'Lock or unlock a seller, or set their password',
      description: 'Locking or a new password ends the seller’s sign-ins.',
      request: { params: idParam, headers: keyHeader, body: jsonBody(accountEditSchema) },
      responses: { 200: json(accountSchema, 'The seller.'), ...refusals('not_found') },
    }),
    async (c) =>
      c.json(await editAccount(operatorWriter(c), c.req.valid('param').id, c.req.valid('json')), 200),
  );
