import groupBy from 'lodash/groupBy';

import type { Reservation } from '@domain/schemas/reservation';
import type { Status } from '@domain/statusTable';

import type { ById } from './cache/workingSet';
import type { PendingAction, RefusedAction } from './queue/pendingAction';

/** More refusals of one sort than this share a notice. */
export const SHORT_RUN = 3;

/** The gravest first. */
const KINDS = ['goodsOut', 'overruled', 'repeat'] as const;

/** The statuses in which a reservation has, without harm, got where the seller wanted it. */
const AS_GOOD_AS: Partial<Record<Status, readonly Status[]>> = {
  confirmed: ['confirmed', 'ready', 'collected'],
  ready: ['ready', 'collected'],
  cancelled: ['cancelled'],
  no_show: ['no_show'],
};

/** What the seller did, in one word. */
export function stepOf({ kind, payload }: PendingAction) {
  switch (kind) {
    case 'transition':
      return payload.to as Exclude<Status, 'pending'>;
    case 'slot_state':
      return payload.state;
    case 'offer_status':
      return payload.status;
    case 'settings':
      return kind;
  }
}

function causeOf(action: RefusedAction, reservation: Reservation | undefined) {
  if (action.answer.code === 'not_found') return 'gone';
  if (action.answer.code === 'slot_ended') return 'slotEnded';
  if (action.answer.code !== 'invalid_transition' || action.kind !== 'transition' || !reservation) {
    return 'declined';
  }

  const { to } = action.payload;
  const { status, history } = reservation;
  if (AS_GOOD_AS[to]?.includes(status)) return 'repeat';
  if (status === 'cancelled') return history.at(-1)?.by === 'customer' ? 'customerCancelled' : status;
  if (status === 'collected' || status === 'no_show') return status;
  if (status === 'ready' && to === 'cancelled') return status;
  return status === 'ready' && to === 'no_show' ? 'tooEarly' : 'declined';
}

export interface Notice {
  id: string;
  kind: (typeof KINDS)[number];
  step: ReturnType<typeof stepOf>;
  cause: ReturnType<typeof causeOf>;
  /** One for each record: the last thing that the seller did to it. */
  actions: readonly RefusedAction[];
  /** What dismissing it ends, the earlier steps on those records included. */
  actionIds: readonly string[];
}

const grouped = <Item>(items: readonly Item[], keyOf: (item: Item) => string) =>
  Object.values(groupBy(items, keyOf)) as [Item, ...Item[]][];

/** `cached` stands in for the records that signing out took from the refusals. */
export function noticesFrom(refused: readonly RefusedAction[], cached: ById<Reservation>): Notice[] {
  const perRecord = grouped(refused, ({ recordId }) => recordId).map((steps): Notice => {
    const action = steps.at(-1) ?? steps[0];
    const step = stepOf(action);
    const cause = causeOf(action, action.answer.reservation ?? cached.get(action.recordId));
    const kind = cause === 'repeat' ? cause : step === 'collected' ? 'goodsOut' : 'overruled';
    return { id: action.id, kind, step, cause, actions: [action], actionIds: steps.map(({ id }) => id) };
  });

  return grouped(perRecord, ({ kind, step, cause }) => (kind === 'repeat' ? kind : `${step} ${cause}`))
    .sort(([one], [other]) => KINDS.indexOf(one.kind) - KINDS.indexOf(other.kind))
    .flatMap((run) =>
      run[0].kind !== 'repeat' && run.length <= SHORT_RUN
        ? run
        : {
            ...run[0],
            actions: run.flatMap(({ actions }) => actions),
            actionIds: run.flatMap(({ actionIds }) => actionIds),
          },
    );
}
