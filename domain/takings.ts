import type { Reservation } from './schemas/reservation';

type Sale = Pick<Reservation, 'status' | 'paymentState' | 'totalRappen'>;

export const TAKINGS_KINDS = ['paidOnline', 'takenAtPickUp', 'stillToCome', 'noShows'] as const;
export type TakingsKind = (typeof TAKINGS_KINDS)[number];

/** Every reservation counts under one kind, and a cancelled one under none. */
export function takingsKindOf({ status, paymentState }: Sale): TakingsKind | null {
  if (status === 'cancelled') return null;
  if (status === 'no_show') return 'noShows';
  if (paymentState === 'paid') return 'paidOnline';
  return status === 'collected' ? 'takenAtPickUp' : 'stillToCome';
}

const sumOf = (sales: readonly Sale[]) => ({
  count: sales.length,
  rappen: sales.reduce((sum, sale) => sum + sale.totalRappen, 0),
});

/** Adds up the totals as each customer pays them, already rounded, so that the till matches to the rappen. */
export function takingsOf(sales: readonly Sale[]) {
  const under = (...kinds: (TakingsKind | null)[]) =>
    sales.filter((sale) => kinds.includes(takingsKindOf(sale)));
  return {
    paidOnline: sumOf(under('paidOnline')),
    takenAtPickUp: sumOf(under('takenAtPickUp')),
    stillToCome: sumOf(under('stillToCome')),
    total: sumOf(under('paidOnline', 'takenAtPickUp', 'stillToCome')),
    noShows: sumOf(under('noShows')),
    paidNoShows: sumOf(under('noShows').filter((sale) => sale.paymentState === 'paid')),
  };
}
