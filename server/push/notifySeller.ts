import pick from 'lodash/pick';

import type { Language } from '@domain/languages';
import { formatChf } from '@domain/money';
import type { Reservation } from '@domain/schemas/reservation';
import type { PickupSlot } from '@domain/schemas/slot';
import { formatDay, zurichDay, zurichTime } from '@domain/zurichTime';
import { catalogues } from '@locales/catalogues';

import type { PushMessage, PushSender } from './pushSender';
import type { Write } from '../db/write';
import type { Services } from '../services';
import { requireSlot } from '../slots/slots';

const TOGGLES = {
  new_reservation: 'notifyNewReservation',
  cancelled_reservation: 'notifyCancelledReservation',
} as const;

interface Notice {
  kind: PushMessage['data']['kind'];
  reservation: Reservation;
}

function compose(
  { kind, reservation }: Notice,
  slot: PickupSlot,
  language: Language,
): Omit<PushMessage, 'token'> {
  const { title, body } = catalogues[language].push[kind];
  const values: Record<string, string> = {
    name: reservation.customerName,
    total: formatChf(reservation.totalRappen, language),
    day: formatDay(zurichDay(slot.startsAt)),
    time: zurichTime(slot.startsAt),
  };
  return {
    title,
    body: body.replace(/{{(\w+)}}/g, (placeholder, key: string) => values[key] ?? placeholder),
    data: { kind, reservationId: reservation.id, url: `/reservations/${reservation.id}` },
  };
}

async function sendToPhones({ db, now }: Services, sender: PushSender, notice: Notice) {
  const { sellerId, slotId } = notice.reservation;
  const phones = await db
    .selectFrom('signIns')
    .innerJoin('sellers', 'sellers.id', 'signIns.sellerId')
    .select(['pushToken as token', 'language'])
    .where('sellerId', '=', sellerId)
    .where(TOGGLES[notice.kind], '=', 1)
    .where('expiresAt', '>', now())
    .where('pushToken', 'is not', null)
    .$narrowType<{ token: string }>()
    .execute();
  const slot = await requireSlot({ db, sellerId, now: now() }, slotId);
  await Promise.all(
    phones.map(async ({ token, language }) => sender.send({ token, ...compose(notice, slot, language) })),
  );
}

/** Tells the seller's phones once the write is committed. Nothing waits for the sender. */
export function notifySeller(write: Write, notice: Notice) {
  write.afterCommit((services) => {
    if (!services.pushSender) return;
    sendToPhones(services, services.pushSender, notice).catch((error: unknown) => {
      // A sender's own message may quote the token or the customer's name.
      const failure = { reservationId: notice.reservation.id, error: pick(error, ['name', 'code']) };
      services.logger.warn(failure, 'push failed');
    });
  });
}
