import { createRoute } from '@hono/zod-openapi';
import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import { z } from 'zod';

import { changesSchema } from '@domain/schemas/changes';

import { changesSince } from './changes';
import { forSeller, requireSeller, type SellerEnv } from '../http/access';
import { json, refusals } from '../http/describe';
import { createRouter } from '../http/router';

const compressUnlessIdle = except((c) => c.req.query('since') === c.var.caller.revision, compress());

export const changeRoutes = createRouter<SellerEnv>().openapi(
  createRoute({
    ...forSeller,
    middleware: [requireSeller, compressUnlessIdle],
    method: 'get',
    path: '/changes',
    summary: 'Read all that changed after a revision',
    description:
      '`since` is the `revision` of a list or of the last answer. After a 410, load the lists again.',
    request: { query: z.object({ since: z.string().default('') }) },
    responses: { 200: json(changesSchema, 'The changes, from one snapshot.'), ...refusals('revision_gone') },
  }),
  async (c) => c.json(await changesSince(c.var.services, c.var.caller, c.req.valid('query').since), 200),
);
