import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { changesSchema } from '@domain/schemas/changes';

import { changesSince } from './changes';
import { forSeller, type SellerEnv } from '../http/access';
import { compressedJson } from '../http/compressedJson';
import { json, refusals } from '../http/describe';
import { createRouter } from '../http/router';

export const changeRoutes = createRouter<SellerEnv>().openapi(
  createRoute({
    ...forSeller,
    method: 'get',
    path: '/changes',
    operationId: 'readChanges',
    summary: 'Read all that changed after a revision',
    description:
      '`since` is the `revision` of a list or of the last answer. After a 410, load the lists again.',
    request: { query: z.object({ since: z.string().default('') }) },
    responses: { 200: json(changesSchema, 'The changes, from one snapshot.'), ...refusals('revision_gone') },
  }),
  async (c) =>
    compressedJson(c, await changesSince(c.var.services, c.var.caller, c.req.valid('query').since)),
);
