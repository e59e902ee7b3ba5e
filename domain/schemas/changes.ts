import { z } from 'zod';

import { documentSchema } from './document';
import { idSchema } from './fields';
import { offerSchema } from './offer';
import { reservationSchema } from './reservation';
import { sellerSchema } from './seller';
import { slotSchema } from './slot';

/** All that changed after a revision. `seller` is always there. */
export const changesSchema = z.object({
  revision: z.string(),
  seller: sellerSchema,
  offers: z.array(offerSchema),
  slots: z.array(slotSchema),
  reservations: z.array(reservationSchema),
  documents: z.array(documentSchema),
  deleted: z.object({ offers: z.array(idSchema), slots: z.array(idSchema) }),
});
export type Changes = z.infer<typeof changesSchema>;
