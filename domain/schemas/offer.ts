import { z } from 'zod';

import { LIMITS } from '../limits';
import { UNITS } from '../quantity';
import { idSchema, instantSchema, textSchema } from './fields';

export const photoSchema = z.object({
  id: idSchema,
  offerId: idSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});
export type Photo = z.infer<typeof photoSchema>;

const stockSchema = z.int().min(0).max(LIMITS.stock).nullable();
const stockThousandthsSchema = z.int().min(0).nullable();

const editableSchema = z.object({
  name: textSchema(LIMITS.offerName.min, LIMITS.offerName.max),
  description: textSchema(0, LIMITS.description),
  priceRappen: z.int().min(1).max(LIMITS.priceRappen),
  unit: z.enum(UNITS),
  stock: stockSchema,
  category: textSchema(1, LIMITS.category),
  status: z.enum(['active', 'paused']),
  photoIds: z.array(idSchema).max(LIMITS.photosPerOffer),
});

export const offerSchema = editableSchema.extend({
  id: idSchema,
  sellerId: idSchema,
  stockThousandths: stockThousandthsSchema,
  photos: z.array(photoSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Offer = z.infer<typeof offerSchema>;

/** `baseStockThousandths` also notices a sale too small to move the whole-number `baseStock`. */
export const offerEditSchema = editableSchema
  .extend({ baseStock: stockSchema, baseStockThousandths: stockThousandthsSchema })
  .partial();
export type OfferEdit = z.infer<typeof offerEditSchema>;
