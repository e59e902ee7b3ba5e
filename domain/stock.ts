import { LIMITS } from './limits';
import { fromThousandths, toThousandths } from './quantity';
import type { Offer } from './schemas/offer';
import type { ReservationItem } from './schemas/reservation';

type Stocked = Pick<Offer, 'unit' | 'stockThousandths'>;
type Stock = Pick<Offer, 'stock' | 'stockThousandths'>;

/** Both stock fields from the exact one. `stock` rounds up, so it is 0 only when nothing is left. */
export function stockOf(stockThousandths: number | null): Stock {
  return {
    stockThousandths,
    stock: stockThousandths === null ? null : Math.ceil(fromThousandths(stockThousandths)),
  };
}

/** The stock after a customer reserves, or null if there is not enough. */
export function takeFromStock(offer: Stocked, quantity: number): Stock | null {
  if (offer.stockThousandths === null) return stockOf(null);
  const left = offer.stockThousandths - toThousandths(quantity);
  return left < 0 ? null : stockOf(left);
}

/** The stock after a cancellation. Kilos do not go back into an offer now sold by the piece. */
export function returnToStock(offer: Stocked, item: Pick<ReservationItem, 'unit' | 'quantity'>): Stock {
  if (offer.stockThousandths === null || offer.unit !== item.unit) return stockOf(offer.stockThousandths);
  const restored = offer.stockThousandths + toThousandths(item.quantity);
  return stockOf(Math.min(restored, toThousandths(LIMITS.stock)));
}

export type Availability = Offer['status'] | 'sold_out';

export const availabilityOf = (offer: Pick<Offer, 'status' | 'stock'>): Availability =>
  offer.status === 'active' && offer.stock === 0 ? 'sold_out' : offer.status;
