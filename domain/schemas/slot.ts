import { z } from 'zod';

import { LIMITS } from '../limits';
import { endsAfterStart } from '../slots';
import { idSchema, instantSchema, omissible, textSchema } from './fields';

const plannedSchema = z.object({
  startsAt: instantSchema,
  endsAt: instantSchema,
  capacity: z.int().min(LIMITS.capacity.min).max(LIMITS.capacity.max),
  locationLabel: textSchema(1, LIMITS.location),
  note: textSchema(0, LIMITS.note),
});

const stateSchema = z.enum(['open', 'closed']);

export const slotSchema = plannedSchema.extend({
  id: idSchema,
  sellerId: idSchema,
  booked: z.int(),
  state: stateSchema,
  seriesId: idSchema.nullable(),
});
export type PickupSlot = z.infer<typeof slotSchema>;

export const newSlotsSchema = plannedSchema
  .extend({
    note: omissible(plannedSchema.shape.note),
    repeatWeeks: omissible(z.int().min(1).max(LIMITS.repeatWeeks)),
  })
  .refine(endsAfterStart, { path: ['endsAt'], error: 'A slot must end after it starts.' });
export type NewSlots = z.infer<typeof newSlotsSchema>;

export const slotEditSchema = plannedSchema.extend({ state: stateSchema }).partial();
export type SlotEdit = z.infer<typeof slotEditSchema>;
