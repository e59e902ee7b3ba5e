import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { documentSchema } from '@domain/schemas/document';
import { pageSchema, pagingSchema } from '@domain/schemas/page';

import { followLink, listDocuments, requireDocument } from './documents';
import { answerPage, forAnyone, forSeller, type SellerEnv, sellerScope } from '../http/access';
import { binary, idParam, json, queryOf, refusals } from '../http/describe';
import { createRouter } from '../http/router';

export const documentRoutes = createRouter<SellerEnv>()
  .openapi(
    createRoute({
      ...forSeller,
      method: 'get',
      path: '/documents',
      operationId: 'listDocuments',
      summary: 'List the documents',
      request: { query: queryOf(pagingSchema) },
      responses: { 200: json(pageSchema(documentSchema), 'Documents, latest period first.'), ...refusals() },
    }),
    async (c) => answerPage(c, await listDocuments(sellerScope(c), c.req.valid('query'))),
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'get',
      path: '/documents/{id}',
      operationId: 'readDocument',
      summary: 'Read a document, with a fresh link',
      request: { params: idParam },
      responses: { 200: json(documentSchema, 'The document.'), ...refusals('not_found') },
    }),
    async (c) => c.json(await requireDocument(sellerScope(c), c.req.valid('param').id), 200),
  );

export const documentFileRoutes = createRouter().openapi(
  createRoute({
    ...forAnyone,
    method: 'get',
    path: '/documents/{id}/file',
    operationId: 'fetchDocumentFile',
    summary: 'Fetch a PDF by its signed `fileUrl`',
    request: {
      params: idParam,
      query: z.object({ expires: z.string().default(''), signature: z.string().default('') }),
    },
    responses: { 200: binary('application/pdf', 'The PDF.'), ...refusals('link_invalid', 'link_expired') },
  }),
  async (c) => {
    const { pdf, name } = await followLink(c.var.services, {
      ...c.req.valid('param'),
      ...c.req.valid('query'),
    });
    return c.body(pdf, 200, {
      'Content-Type': 'application/pdf',
      'Content-Disposition': `inline; filename="${name}"`,
      // Under the API's stricter policy, some browsers refuse to start their PDF viewer.
      'Content-Security-Policy': "frame-ancestors 'self'",
    });
  },
);
