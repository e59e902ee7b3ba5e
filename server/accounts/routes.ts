import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { credentialsSchema, sellerSchema, sellerSettingsSchema, signInSchema } from '@domain/schemas/seller';

import { saveSettings } from './sellerSettings';
import { refresh, signIn, signOut } from './signIns';
import { forAnyone, forSeller, type SellerEnv, sellerWrite } from '../http/access';
import { clientAddress, networkOf } from '../http/clientAddress';
import { json, jsonBody, keyHeader, noContent, refusals } from '../http/describe';
import { createRouter } from '../http/router';

const refreshBody = jsonBody(signInSchema.pick({ refreshToken: true }));

export const signInRoutes = createRouter()
  .openapi(
    createRoute({
      ...forAnyone,
      method: 'post',
      path: '/auth/sign-in',
      operationId: 'signIn',
      summary: 'Sign in',
      request: { body: jsonBody(credentialsSchema) },
      responses: {
        200: json(signInSchema, 'The tokens and the seller.'),
        ...refusals('wrong_credentials', 'account_locked', 'too_many_attempts'),
      },
    }),
    async (c) => c.json(await signIn(c.var.services, c.req.valid('json'), networkOf(clientAddress(c))), 200),
  )
  .openapi(
    createRoute({
      ...forAnyone,
      method: 'post',
      path: '/auth/refresh',
      operationId: 'refreshAccess',
      summary: 'Get a new access token and extend the sign-in',
      request: { body: refreshBody },
      responses: {
        200: json(z.object({ accessToken: z.string() }), 'The refresh token stays the same.'),
        ...refusals('unauthorized'),
      },
    }),
    async (c) => c.json(await refresh(c.var.services, c.req.valid('json').refreshToken), 200),
  )
  .openapi(
    createRoute({
      ...forAnyone,
      method: 'post',
      path: '/auth/sign-out',
      operationId: 'signOut',
      summary: 'End one sign-in',
      request: { body: refreshBody },
      responses: { ...noContent, ...refusals() },
    }),
    async (c) => {
      await signOut(c.var.services, c.req.valid('json').refreshToken);
      return c.body(null, 204);
    },
  );

export const settingsRoutes = createRouter<SellerEnv>()
  .openapi(
    createRoute({
      ...forSeller,
      method: 'get',
      path: '/me',
      operationId: 'readSeller',
      summary: 'Read the signed-in seller',
      responses: { 200: json(sellerSchema, 'The seller, with this sign-in’s push token.'), ...refusals() },
    }),
    (c) => c.json(c.var.caller.seller, 200),
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'put',
      path: '/me',
      operationId: 'saveSettings',
      summary: 'Change the seller’s settings',
      request: { headers: keyHeader, body: jsonBody(sellerSettingsSchema) },
      responses: { 200: json(sellerSchema, 'The seller.'), ...refusals() },
    }),
    async (c) =>
      c.json(await sellerWrite(c, (write) => saveSettings(write, c.var.caller, c.req.valid('json'))), 200),
  );
