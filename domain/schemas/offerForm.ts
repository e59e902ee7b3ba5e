import { z } from 'zod';

import { type OfferValues, readStockOrRest } from '../offerForm';
import type { Unit } from '../quantity';
import { readPrice } from '../typedInput';
import { pasted, pastedLine, typed } from './formFields';
import { type Offer, offerSchema } from './offer';

const { name, description, unit, category, photoIds } = offerSchema.shape;

/** For a form that started from `base` and now sells by `chosenUnit`. */
export const offerFormSchema = (base: Offer | null, chosenUnit: Unit) =>
  z
    .object({
      name: pastedLine.pipe(name),
      description: pasted.pipe(description),
      price: typed(readPrice),
      stock: typed((text) => readStockOrRest(text, base, chosenUnit)),
      unit,
      category,
      photoIds,
    })
    .transform(({ price, ...values }): OfferValues => ({ ...values, priceRappen: price }));
