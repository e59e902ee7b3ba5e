import { randomUUID } from 'node:crypto';

import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';

import { LIMITS } from '@domain/limits';
import { idSchema } from '@domain/schemas/fields';
import { photoSchema } from '@domain/schemas/offer';

import { addPhoto, readPhotoFile, removePhoto } from './photos';
import { preparePhoto } from './preparePhoto';
import {
  forAnyone,
  forSeller,
  requireSeller,
  type SellerEnv,
  sellerScope,
  sellerWrite,
} from '../http/access';
import { limitUpload } from '../http/bodyChecks';
import {
  binary,
  fileSchema,
  formBody,
  idParam,
  json,
  keyHeader,
  noContent,
  refusals,
} from '../http/describe';
import { IMMUTABLE } from '../http/headers';
import { createRouter } from '../http/router';
import { requireOffer } from '../offers/offers';

export const photoRoutes = createRouter<SellerEnv>()
  .openapi(
    createRoute({
      ...forSeller,
      middleware: [requireSeller, limitUpload(LIMITS.photoBytes)],
      method: 'post',
      path: '/offers/{id}/photos',
      operationId: 'addPhoto',
      summary: 'Add a JPEG, PNG or WebP photo to an offer',
      description: 'With an `id`, a repeat makes no duplicate.',
      request: {
        params: idParam,
        headers: keyHeader,
        body: formBody(z.object({ file: fileSchema, id: idSchema.optional() })),
      },
      responses: {
        201: json(photoSchema, 'The photo: upright, scaled and without metadata.'),
        ...refusals(
          'not_found',
          'too_many_photos',
          'too_large',
          'too_many_pixels',
          'unsupported_image',
          'damaged_image',
        ),
      },
    }),
    async (c) => {
      const { id: offerId } = await requireOffer(sellerScope(c), c.req.valid('param').id);
      const { file, id = randomUUID() } = c.req.valid('form');
      // Outside the write, so that the seller's hand-overs do not wait for it.
      const prepared = await preparePhoto(file);
      return c.json(await sellerWrite(c, (write) => addPhoto(write, { offerId, id }, prepared)), 201);
    },
  )
  .openapi(
    createRoute({
      ...forSeller,
      method: 'delete',
      path: '/offers/{id}/photos/{photoId}',
      operationId: 'removePhoto',
      summary: 'Remove a photo, or withdraw one that is still on its way',
      request: { params: idParam.extend({ photoId: idSchema }), headers: keyHeader },
      responses: { ...noContent, ...refusals('not_found') },
    }),
    async (c) => {
      const { id, photoId } = c.req.valid('param');
      await sellerWrite(c, (write) => removePhoto(write, id, photoId));
      return c.body(null, 204);
    },
  );

export const photoFileRoutes = createRouter().openapi(
  createRoute({
    ...forAnyone,
    method: 'get',
    path: '/photos/{fileId}/{name}',
    operationId: 'fetchPhotoFile',
    summary: 'Fetch a photo by its `url` or `thumbnailUrl`',
    request: {
      params: z.object({
        fileId: z.string().regex(z.regexes.hex),
        name: z.enum(['full.jpg', 'thumbnail.jpg']),
      }),
    },
    responses: { 200: binary('image/jpeg', 'The picture.'), ...refusals('not_found') },
  }),
  async (c) => {
    const { fileId, name } = c.req.valid('param');
    const jpeg = await readPhotoFile(c.var.services.db, fileId, name === 'full.jpg' ? 'full' : 'thumbnail');
    return c.body(jpeg, 200, { 'Content-Type': 'image/jpeg', 'Cache-Control': IMMUTABLE });
  },
);
