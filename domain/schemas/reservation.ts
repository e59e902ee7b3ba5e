import { z } from 'zod';

import { LIMITS } from '../limits';
import { UNITS } from '../quantity';
import { VERDICTS } from '../scanVerdict';
import { STATUSES } from '../statusTable';
import { anyInstantSchema, daySchema, idSchema, instantSchema, omissible, textSchema } from './fields';

const statusSchema = z.enum(STATUSES);
export const reasonSchema = textSchema(0, LIMITS.reason).nullish();

/** A history opens with the customer reserving, the one entry that comes from no status. */
const statusChangeSchema = z.object({
  from: statusSchema.nullable(),
  to: statusSchema,
  at: instantSchema,
  by: z.enum(['seller', 'customer', 'system']),
  reason: z.string().nullable(),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;

const wantedItemSchema = z.object({ offerId: idSchema, quantity: z.number().positive().max(LIMITS.stock) });

const itemSchema = wantedItemSchema.extend({
  nameSnapshot: z.string(),
  unit: z.enum(UNITS),
  unitPriceRappen: z.int(),
});
export type ReservationItem = z.infer<typeof itemSchema>;

export const newReservationSchema = z.object({
  slotId: idSchema,
  customerName: textSchema(1, LIMITS.customerName),
  customerPhone: textSchema(0, LIMITS.customerPhone),
  paymentState: z.enum(['paid', 'on_pickup']),
  items: z.array(wantedItemSchema).min(1).max(LIMITS.itemsPerReservation),
});
export type NewReservation = z.infer<typeof newReservationSchema>;

export const reservationSchema = newReservationSchema.extend({
  id: idSchema,
  code: z.string(),
  sellerId: idSchema,
  items: z.array(itemSchema),
  totalRappen: z.int(),
  status: statusSchema,
  qrToken: z.string(),
  history: z.array(statusChangeSchema),
});
export type Reservation = z.infer<typeof reservationSchema>;

export const reservationFilterSchema = z
  .object({
    status: statusSchema,
    date: daySchema,
    from: daySchema,
    to: daySchema,
    slotId: idSchema,
    q: textSchema(0, LIMITS.search),
  })
  .partial();
export type ReservationFilter = z.infer<typeof reservationFilterSchema>;

/** `at` takes any year: a phone's wrong clock must not cost a hand-over, so the server holds it in range. */
export const transitionSchema = z
  .object({ to: statusSchema, reason: reasonSchema, at: omissible(anyInstantSchema) })
  .refine(({ to, reason }) => to !== 'cancelled' || Boolean(reason), {
    path: ['reason'],
    error: 'Cancelling needs a reason.',
  });
export type Transition = z.infer<typeof transitionSchema>;

export const scanResultSchema = z.object({
  verdict: z.enum(VERDICTS),
  // The OpenAPI document would render `.nullable()` as a schema that refuses null.
  reservation: z.union([reservationSchema, z.null()]),
});
export type ScanResult = z.infer<typeof scanResultSchema>;
