import { z } from 'zod';

import { type OfferValues, readStockOrRest } from '../offerForm';
import type { Unit } from '../quantity';
import { type Reading, readPrice } from '../typedInput';
import { type Offer, offerSchema } from './offer';

/** Word and PDF viewers paste these for line breaks and hyphens. The seller cannot see them to delete them. */
const INVISIBLE = /[^\P{Cc}\t\n]|\p{Cs}/gu;

const pasted = z.string().overwrite((text) => text.replace(/\r\n?|[\v\f]/g, '\n').replace(INVISIBLE, ''));

/** The reading's problem becomes the message, which the form puts into words. */
const typed = <Value>(read: (text: string) => Reading<Value, string>) =>
  z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });

const { name, description, unit, category, photoIds } = offerSchema.shape;

/** For a form that started from `base` and now sells by `chosenUnit`. */
export const offerFormSchema = (base: Offer | null, chosenUnit: Unit) =>
  z
    .object({
      name: pasted.overwrite((text) => text.replace(/[\t\n]+/g, ' ')).pipe(name),
      description: pasted.pipe(description),
      price: typed(readPrice),
      stock: typed((text) => readStockOrRest(text, base, chosenUnit)),
      unit,
      category,
      photoIds,
    })
    .transform(({ price, ...values }): OfferValues => ({ ...values, priceRappen: price }));
