import isEqual from 'lodash/isEqual';

import { refusalOf } from '@/services/backend/failure';
import type { OfferValues } from '@domain/offerForm';
import { fromThousandths } from '@domain/quantity';
import type { Offer, OfferEdit } from '@domain/schemas/offer';
import { stockOf } from '@domain/stock';

import type { Shop } from '../shop';
import type { Attempt, Draft } from './drafts';

interface Save extends Pick<Draft, 'id' | 'base' | 'unanswered'> {
  values: Partial<OfferValues>;
  /** Keeps the attempts that the next save of this form must be given. */
  remember(unanswered: Attempt[]): unknown;
}

const exactStock = ({ stockThousandths }: Offer) => stockThousandths && fromThousandths(stockThousandths);

/** What the seller changed, and what an unanswered attempt may have changed against their present wish. */
function editOf({ values, base, unanswered }: Save): OfferEdit {
  const before: Record<string, unknown> = base ? { ...base, stock: exactStock(base) } : {};
  const isDue = ([field, value]: [string, unknown]) =>
    value !== undefined && (!isEqual(value, before[field]) || unanswered.some(({ edit }) => field in edit));
  const edit: OfferEdit = Object.fromEntries(Object.entries(values).filter(isDue));
  if (edit.stock === undefined) return edit;
  return { ...edit, baseStock: base?.stock ?? null, baseStockThousandths: base?.stockThousandths ?? null };
}

/** The server's offer, if a save was refused because its stock had moved. */
export function movedStockIn(error: unknown) {
  const refusal = refusalOf(error);
  return (refusal?.code === 'stock_changed' && (refusal.record as Offer | undefined)) || null;
}

/** Only the stock moves on, so that the rest of the edit stays the seller's own changes. */
export const withStockOf = (current: Offer, base: Offer | null): Offer => ({
  ...(base ?? current),
  ...stockOf(current.stockThousandths),
});

export async function sendOffer(shop: Pick<Shop, 'api' | 'newId'>, save: Save): Promise<void> {
  const { id, base, unanswered, remember } = save;
  const edit = editOf(save);
  if (Object.keys(edit).length === 0) return;

  const last = unanswered.at(-1);
  const attempt = last && isEqual(last.edit, edit) ? last : { key: shop.newId(), edit };
  const earlier = unanswered.filter((other) => other !== attempt);
  await remember([...earlier, attempt]);
  try {
    await shop.api.saveOffer(id, edit, attempt.key);
  } catch (error) {
    if (refusalOf(error)) await remember(earlier);
    const current = movedStockIn(error);
    const movedByUs =
      current &&
      current.stockThousandths !== base?.stockThousandths &&
      earlier.some((other) => other.edit.stock === exactStock(current));
    if (!movedByUs) throw error;
    await sendOffer(shop, { ...save, base: withStockOf(current, base), unanswered: earlier });
  }
}
