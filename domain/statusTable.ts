import type { Reservation, StatusChange } from './schemas/reservation';
import type { PickupSlot } from './schemas/slot';
import { hasEnded } from './slots';

/** In the order in which a reservation passes through them. */
export const OPEN_STATUSES = ['pending', 'confirmed', 'ready'] as const;
export const STATUSES = [...OPEN_STATUSES, 'collected', 'cancelled', 'no_show'] as const;
export type Status = (typeof STATUSES)[number];
/** A status that a move can lead to. */
export type Step = Exclude<Status, 'pending'>;

/** Where each status can go, its usual next step first. */
const MOVES: Record<Status, readonly Step[]> = {
  pending: ['confirmed', 'cancelled'],
  confirmed: ['ready', 'collected', 'cancelled'],
  ready: ['collected', 'no_show'],
  collected: [],
  cancelled: [],
  no_show: [],
};

export const nextStep = (status: Status) => MOVES[status].at(0);
export const isFinal = (status: Status) => MOVES[status].length === 0;

/** Whether the table has this move at all. `allowedMoves` also minds the time. */
export const leadsTo = (from: Status, to: Status) => MOVES[from].some((step) => step === to);

/** The moves open right now, the usual next step first. No-show waits for the slot's end. */
export function allowedMoves(
  from: Status,
  slot: Pick<PickupSlot, 'endsAt'> | undefined,
  now: number,
): Step[] {
  return MOVES[from].filter((to) => to !== 'no_show' || (slot !== undefined && hasEnded(slot, now)));
}

/** Only cancelling returns goods to stock and frees the place in the slot. */
export const holdsGoodsAndPlace = (status: Status) => status !== 'cancelled';

/** Records a move. Its time is held at or after the last entry, so a history never runs backwards. */
export function withMove<Moved extends Pick<Reservation, 'status' | 'history'>>(
  reservation: Moved,
  { to, at, by, reason }: Omit<StatusChange, 'from'>,
): Moved {
  const lastAt = reservation.history.at(-1)?.at ?? at;
  const change = { from: reservation.status, to, at: at < lastAt ? lastAt : at, by, reason };
  return { ...reservation, status: to, history: [...reservation.history, change] };
}

/** A history only grows, so of two copies of a reservation the longer one is the newer. */
export const newerCopy = (one: Reservation, other: Reservation | null | undefined) =>
  other && other.history.length > one.history.length ? other : one;
