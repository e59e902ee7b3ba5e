import { RefusedError } from '@dev/marketplace/apiCaller';
import { leadsTo, STATUSES } from '@domain/statusTable';

import { DAY, HOUR } from '../server/testShop';

const pick = (options, choice: number) => options[choice % options.length];

/** The seller is told of a failure, and a customer of a refusal. Neither is the simulation's concern. */
const attempt = (work: Promise<unknown>) => void work.catch(() => undefined);
const unlessRefused = (work: Promise<unknown>) =>
  work.catch((error) => (error instanceof RefusedError ? undefined : Promise.reject(error)));

/** What a seller does on a phone that shows the shop. */
const TAPS = {
  move({ phone, choice, reservations, auditor, undos }) {
    const shown = phone.view.reservations.get(pick(reservations, choice).id);
    const moves = STATUSES.filter((to) => shown && leadsTo(shown.status, to));
    // Most often the usual next step, so that chains of actions on one reservation build up.
    const to = pick([moves[0], moves[0], ...moves], Math.floor(choice / 7));
    if (!to) return;
    const moving = phone.shop.move([shown], to, { reason: 'Hail', undoable: choice < 200 });
    attempt(
      moving.then(({ count, undo }) => {
        const added = count > 0 && choice < 200 ? phone.status.waiting.slice(-count) : [];
        undos.set(phone, () => {
          auditor.mark(added, 'undone');
          attempt(undo());
        });
      }),
    );
  },
  moveAll({ phone, choice, reservations }) {
    const shown = reservations.flatMap(({ id }) => phone.view.reservations.get(id) ?? []);
    attempt(phone.shop.move(shown, pick(['confirmed', 'ready', 'collected'], choice)));
  },
  undo: ({ phone, undos }) => undos.get(phone)?.(),
  toggleSlot: ({ phone, choice, slots }) =>
    attempt(phone.shop.setSlotState([pick(slots, choice)], choice < 420 ? 'open' : 'closed')),
  toggleOffer: ({ phone, choice, offers }) =>
    attempt(phone.shop.setOfferStatus(pick(offers, choice), choice < 420 ? 'active' : 'paused')),
  changeSettings: ({ phone, choice }) =>
    attempt(phone.shop.saveSettings({ defaultLocation: `Stall ${choice}` })),
  dismissNotices({ phone, auditor }) {
    auditor.mark(phone.status.refused, 'dismissed');
    attempt(phone.shop.dismissNotices(phone.status.refused.map(({ id }) => id)));
  },
  tryNow: ({ phone }) => void phone.shop.tryNow(),
  signOut: ({ phone }) => void phone.account.signOut(),
};

const HAPPENINGS = {
  wait: ({ world, choice }) => world.pass(choice * 20),
  customerReserves: ({ seller, choice, slots, offers, reservations }) =>
    unlessRefused(
      seller
        .reserve({
          slot: pick(slots, choice),
          items: offers
            .slice(choice % 3 ? 0 : 1)
            .map(({ id, unit }) => ({ offerId: id, quantity: unit === 'kg' ? 0.35 : 2 })),
        })
        .then((reservation) => reservations.push(reservation)),
    ),
  customerCancels: ({ seller, choice, reservations }) =>
    unlessRefused(seller.customerCancels(pick(reservations, choice))),
  signalChanges: ({ chaos, phone }) => chaos.toggleSignal(phone),
  readWillFail: ({ chaos, choice }) => chaos.failReadAfter(choice % 10),
  crash: ({ phone }) => phone.restart(),
  clockJumps: ({ phone, choice }) => (phone.clockError = pick([0, -HOUR, 40 * DAY, -9000 * DAY], choice)),
  tokensExpire: ({ world }) => world.db.deleteFrom('accessTokens').execute(),
  signInsEnd: ({ seller }) => seller.endSignIns(),
  serverRestarts: ({ world }) => world.restartServer(),
};

/** Presses "Try again" or signs in, whichever stands between the seller and the shop. */
export function getBackIn(phone, { email, password }) {
  if (phone.state.phase === 'failed') void phone.account.open();
  if (phone.state.phase === 'signed_out') attempt(phone.account.signIn({ email, password }));
}

export async function happen(event: string, scene) {
  if (event in HAPPENINGS) await HAPPENINGS[event](scene);
  else if (scene.phone.shop) TAPS[event](scene);
  else getBackIn(scene.phone, scene.seller);
}
