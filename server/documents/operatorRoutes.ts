import { createRoute } from '@hono/zod-openapi';

import { LIMITS } from '@domain/limits';
import { documentSchema } from '@domain/schemas/document';

import { addDocument, newDocumentSchema } from './addDocument';
import { forOperator, operatorWriter, requireOperator } from '../http/access';
import { limitUpload } from '../http/bodyChecks';
import { formBody, idParam, json, keyHeader, refusals } from '../http/describe';
import { createRouter } from '../http/router';

export const operatorDocumentRoutes = createRouter().openapi(
  createRoute({
    ...forOperator,
    middleware: [requireOperator, limitUpload(LIMITS.documentBytes)],
    method: 'post',
    path: '/operator/sellers/{id}/documents',
    operationId: 'addDocument',
    summary: 'Give a seller a statement, invoice or credit note as a PDF',
    request: { params: idParam, headers: keyHeader, body: formBody(newDocumentSchema) },
    responses: { 201: json(documentSchema, 'The document.'), ...refusals('not_found') },
  }),
  async (c) =>
    c.json(await addDocument(operatorWriter(c), c.req.valid('param').id, c.req.valid('form')), 201),
);
