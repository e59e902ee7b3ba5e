import { DEFAULT_CATEGORY } from './categories';
import { plainFrancs } from './money';
import { fromThousandths, isSoldWhole, type Unit } from './quantity';
import type { Offer } from './schemas/offer';
import { type CountProblem, type Reading, readStock } from './typedInput';

type Described = Pick<Offer, 'name' | 'description' | 'unit' | 'category' | 'photoIds'>;

/** An offer as the editor holds it, with its figures as typed. */
export interface OfferForm extends Described {
  price: string;
  stock: string;
}

/** What a valid form means. There is no `stock` for a weighed rest that was left alone. */
export type OfferValues = Described & Pick<Offer, 'priceRappen'> & Partial<Pick<Offer, 'stock'>>;

const BLANK_FORM: OfferForm = {
  name: '',
  description: '',
  price: '',
  stock: '',
  unit: 'piece',
  category: DEFAULT_CATEGORY,
  photoIds: [],
};

/** `11.65` for a weighed rest, and blank for unlimited. */
export const stockAsTyped = ({ stockThousandths }: Pick<Offer, 'stockThousandths'>) =>
  stockThousandths === null ? '' : String(fromThousandths(stockThousandths));

export function formOf(offer: Offer | null): OfferForm {
  if (!offer) return BLANK_FORM;
  const { name, description, unit, category, photoIds } = offer;
  const figures = { price: plainFrancs(offer.priceRappen), stock: stockAsTyped(offer) };
  return { name, description, unit, category, photoIds, ...figures };
}

/** A stock is typed whole, but the weighed rest that the field began with may stay. It reads as undefined. */
export function readStockOrRest(
  typed: string,
  base: Offer | null,
  unit: Unit,
): Reading<OfferValues['stock'], CountProblem> {
  const reading = readStock(typed);
  const isRest = !reading.ok && base && !isSoldWhole(unit) && typed.trim() === stockAsTyped(base);
  return isRest ? { ok: true, value: undefined } : reading;
}
