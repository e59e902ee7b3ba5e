import type { ErrorCode } from '@domain/errorCodes';
import type { Offer } from '@domain/schemas/offer';
import type { Reservation } from '@domain/schemas/reservation';
import type { SellerSettings } from '@domain/schemas/seller';
import type { PickupSlot } from '@domain/schemas/slot';
import type { Status } from '@domain/statusTable';

/**
 * What a seller did to the record with the id `recordId`. A payload names no customer,
 * because the queue stays on the phone after signing out.
 */
export type Intent = { recordId: string } & (
  | { kind: 'transition'; payload: { code: string; from: Status; to: Status; reason: string | null } }
  | { kind: 'slot_state'; payload: Pick<PickupSlot, 'startsAt' | 'state'> }
  | { kind: 'offer_status'; payload: Pick<Offer, 'name' | 'status'> }
  | { kind: 'settings'; payload: SellerSettings }
);

const KINDS: readonly Intent['kind'][] = ['transition', 'slot_state', 'offer_status', 'settings'];

/** A refusal is also the seller's notice, so one write stores both. */
export interface Refused {
  accepted: false;
  code: ErrorCode;
  /** The server's record, where a conflict brought it. */
  reservation?: Reservation;
  slot?: PickupSlot;
  /** The cache has caught up with the record. */
  settled: boolean;
  dismissed: boolean;
}

export type Answer = { accepted: true } | Refused;

export type PendingAction = Intent & {
  /** Also its idempotency key. */
  id: string;
  /** Its place in the queue. No clock is trusted with the order. */
  position: number;
  createdAt: string;
  attempts: number;
  answer: Answer | null;
};

export type QueuedMove = Extract<PendingAction, { kind: 'transition' }>;
export type RefusedAction = PendingAction & { answer: Refused };

export const isWaiting = (action: PendingAction) => action.answer === null;
export const isRefused = (action: PendingAction): action is RefusedAction =>
  action.answer?.accepted === false;

export function decodeAction(data: unknown): PendingAction {
  const action = data as PendingAction;
  const whole =
    KINDS.includes(action.kind) &&
    [action.id, action.recordId, action.createdAt].every((field) => typeof field === 'string') &&
    [action.position, action.attempts].every(Number.isInteger) &&
    Boolean(action.payload) &&
    typeof action.answer === 'object';
  if (!whole) throw new Error('Not an action');
  return action;
}
