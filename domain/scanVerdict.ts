import type { Reservation } from './schemas/reservation';
import type { Status } from './statusTable';

export const VERDICTS = [
  'valid',
  'not_confirmed',
  'already_collected',
  'cancelled',
  'no_show',
  'wrong_seller',
  'unknown_code',
] as const;
export type Verdict = (typeof VERDICTS)[number];

const VERDICT_BY_STATUS: Record<Status, Verdict> = {
  pending: 'not_confirmed',
  confirmed: 'valid',
  ready: 'valid',
  collected: 'already_collected',
  cancelled: 'cancelled',
  no_show: 'no_show',
};

export function scanVerdict(
  reservation: Pick<Reservation, 'sellerId' | 'status'> | undefined,
  sellerId: string,
): Verdict {
  if (!reservation) return 'unknown_code';
  return reservation.sellerId === sellerId ? VERDICT_BY_STATUS[reservation.status] : 'wrong_seller';
}
