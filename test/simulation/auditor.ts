import sumBy from 'lodash/sumBy';

import { OPEN_STATUSES } from '@domain/statusTable';

import { keyOf, type Phone } from '../sync/phone';

export const STOCK = 500;

/** How far along its way a reservation is. All final statuses are equally far. */
const progress = (status) =>
  OPEN_STATUSES.includes(status) ? OPEN_STATUSES.indexOf(status) : OPEN_STATUSES.length;
const counterOf = (revision) => Number(revision?.split('.')[1] ?? 0);

export function addsUp({ offers, slots, reservations }) {
  const holding = [...reservations.values()].filter(({ status }) => status !== 'cancelled');
  const items = holding.flatMap((reservation) => reservation.items);
  const reserved = ({ id }) =>
    sumBy(items, (item) => (item.offerId === id ? Math.round(item.quantity * 1000) : 0));
  return (
    [...offers.values()].every((offer) => offer.stockThousandths + reserved(offer) === STOCK * 1000) &&
    [...slots.values()].every(
      ({ id, booked }) => booked === holding.filter(({ slotId }) => slotId === id).length,
    )
  );
}

/** Watches one phone from outside (its screen, its disk and the server's answers) and reports each broken promise. */
export function audit(phone: Phone, report: (finding: string) => void) {
  /** Every action that the seller has seen on this phone, in that order. */
  const ledger = new Map();
  const refusedSignIns = new Set();
  const check = (holds: boolean, finding: string) => holds || report(finding);
  const isStored = (id: string) => phone.disk.keys(`/queue/${id}`).length > 0;
  let refreshToken: string;

  function onStatus({ waiting }) {
    for (const action of waiting.filter(({ id }) => !ledger.has(id))) {
      check(isStored(action.id), 'an action was shown before it was stored');
      ledger.set(action.id, { action });
    }
  }

  function onView(view, shop) {
    if (shop.cache.getState().revision) check(addsUp(view), 'stock or booked do not add up on a phone');
    for (const { action, undone, refused } of ledger.values()) {
      const shown = view.reservations.get(action.recordId);
      if (!shown || undone || refused || ['cancelled', 'no_show'].includes(action.payload.to)) continue;
      check(progress(shown.status) >= progress(action.payload.to), 'a status fell back on the screen');
    }
  }

  phone.onAccount = ({ shop, departure }) => {
    if (departure?.expired) check(refusedSignIns.has(refreshToken), 'a working sign-in was ended');
    if (!shop) return;
    ({ refreshToken } = JSON.parse(phone.disk.values.get('gerla.signIn')).data);
    onStatus(shop.status.getState());
    onView(shop.view.getState(), shop);
    shop.status.subscribe(onStatus);
    shop.view.subscribe((view) => onView(view, shop));
    shop.cache.subscribe(({ revision }, before) =>
      check(counterOf(revision) >= counterOf(before.revision), 'an old answer overwrote a newer one'),
    );
  };

  return {
    /** What the seller asked for excuses an action's disappearance. */
    mark: (actions, wish: 'undone' | 'dismissed') =>
      actions.forEach(({ id }) => (ledger.get(id)[wish] = true)),

    onAnswer(request, { status }, { tookEffect }) {
      if (request.path === '/auth/refresh' && status === 401) refusedSignIns.add(request.body.refreshToken);
      const entry = ledger.get(keyOf(request));
      if (!entry) return false;

      const payload = JSON.stringify([request.path, request.body]);
      check((entry.payload ??= payload) === payload, 'an action changed between attempts');
      check(!(tookEffect && entry.accepted), 'an action took effect twice');
      entry[status === 200 ? 'accepted' : 'refused'] = true;

      const entries = [...ledger.values()];
      const earlier = entries.slice(0, entries.indexOf(entry));
      const isBehind = ({ action, accepted, refused, undone }) =>
        accepted || refused || undone || action.position > entry.action.position;
      check(earlier.every(isBehind), 'an action overtook an earlier one');
      return true;
    },

    checkNothingLost() {
      for (const [id, { accepted, undone, dismissed }] of ledger) {
        check(accepted || undone || dismissed || isStored(id), 'an action or its notice was lost');
      }
    },

    entries: () => [...ledger.values()],
  };
}
