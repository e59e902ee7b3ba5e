import type { Language } from './languages';
import { fromThousandths, toThousandths } from './quantity';
import type { Reservation, ReservationItem } from './schemas/reservation';

interface PackingTotal extends Omit<ReservationItem, 'unitPriceRappen'> {
  key: string;
  /** The part of `quantity` that the seller has not confirmed yet. */
  pendingQuantity: number;
}

export const needsPacking = ({ status }: Pick<Reservation, 'status'>) =>
  status === 'pending' || status === 'confirmed';

const plus = (one: number, other: number) => fromThousandths(toThousandths(one) + toThousandths(other));

/**
 * How much of each offer is still to prepare. An offer that was reserved under two names or
 * units gets a total for each, because the customers may expect different things.
 */
export function packingTotals(
  reservations: readonly Pick<Reservation, 'status' | 'items'>[],
  language: Language,
): PackingTotal[] {
  const totals = new Map<string, PackingTotal>();
  for (const { status, items } of reservations.filter(needsPacking)) {
    for (const { offerId, nameSnapshot, unit, quantity } of items) {
      const key = `${offerId} ${unit} ${nameSnapshot}`;
      const total = totals.get(key) ?? { key, offerId, nameSnapshot, unit, quantity: 0, pendingQuantity: 0 };
      total.quantity = plus(total.quantity, quantity);
      if (status === 'pending') total.pendingQuantity = plus(total.pendingQuantity, quantity);
      totals.set(key, total);
    }
  }
  const alphabet = new Intl.Collator(language);
  return [...totals.values()].sort((one, other) => alphabet.compare(one.nameSnapshot, other.nameSnapshot));
}
