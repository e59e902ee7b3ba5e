import { z } from 'zod';

import { LANGUAGES } from '../languages';
import { LIMITS } from '../limits';
import { idSchema, omissible, textSchema } from './fields';

const CANTONS = 'AG AI AR BE BL BS FR GE GL GR JU LU NE NW OW SG SH SO SZ TG TI UR VD VS ZG ZH'.split(' ');

const emailSchema = textSchema(1, 254).toLowerCase();
const newPasswordSchema = z.string().min(LIMITS.password.min).max(LIMITS.password.max);

export const sellerSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  email: emailSchema.regex(/^[^\s@]+@[^\s@]+$/, 'This is not an e-mail address.'),
  shopName: textSchema(1, LIMITS.shopName),
  canton: z.string().trim().toUpperCase().pipe(z.enum(CANTONS)).meta({ enum: CANTONS }),
  defaultLocation: textSchema(0, LIMITS.location),
  language: z.enum(LANGUAGES),
  pushToken: textSchema(1, LIMITS.pushToken).nullable(),
  notifyNewReservation: z.boolean(),
  notifyCancelledReservation: z.boolean(),
  notifySlotReminder: z.boolean(),
});
export type Seller = z.infer<typeof sellerSchema>;

export const sellerSettingsSchema = sellerSchema
  .omit({ id: true, accountId: true, email: true, shopName: true, canton: true })
  .partial();
export type SellerSettings = z.infer<typeof sellerSettingsSchema>;

export const newSellerSchema = sellerSchema
  .pick({ email: true, shopName: true, canton: true, defaultLocation: true, language: true })
  .extend({ password: newPasswordSchema });
export type NewSeller = z.infer<typeof newSellerSchema>;

export const accountEditSchema = z.object({
  locked: omissible(z.boolean()),
  password: omissible(newPasswordSchema),
});
export type AccountEdit = z.infer<typeof accountEditSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.password.max),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const signInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  seller: sellerSchema,
});
export type SignIn = z.infer<typeof signInSchema>;
