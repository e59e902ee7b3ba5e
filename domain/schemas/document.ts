import { z } from 'zod';

import { daySchema, idSchema, instantSchema } from './fields';

export const documentSchema = z.object({
  id: idSchema,
  sellerId: idSchema,
  type: z.enum(['statement', 'invoice', 'credit_note']),
  periodStart: daySchema,
  periodEnd: daySchema,
  amountRappen: z.int(),
  fileUrl: z.string(),
  issuedAt: instantSchema,
});
/** The spec's Document, a name that the DOM has taken. */
export type SellerDocument = z.infer<typeof documentSchema>;
