import clamp from 'lodash/clamp';

import type { Reservation, StatusChange, Transition } from '@domain/schemas/reservation';
import { allowedMoves, holdsGoodsAndPlace, withMove } from '@domain/statusTable';
import { returnToStock } from '@domain/stock';
import { toIso } from '@domain/zurichTime';

import { requireAnyReservation, requireReservation } from './reservations';
import { type Write, writeForSeller, type Writer } from '../db/write';
import { findOffer, updateOffer } from '../offers/offers';
import { notifySeller } from '../push/notifySeller';
import { Refusal } from '../refusal';
import { changeBooked, requireSlot } from '../slots/slots';

async function releaseGoodsAndPlace(write: Write, { items, slotId }: Reservation) {
  for (const item of items) {
    const offer = await findOffer(write, item.offerId);
    if (!offer) continue;
    const { stockThousandths } = returnToStock(offer, item);
    if (stockThousandths !== offer.stockThousandths) await updateOffer(write, offer.id, { stockThousandths });
  }
  await changeBooked(write, slotId, -1);
}

export async function moveReservation(
  write: Write,
  id: string,
  { to, reason, at, by }: Transition & Pick<StatusChange, 'by'>,
): Promise<Reservation> {
  const { db, revision, now } = write;
  const record = await requireReservation(write, id);
  const slot = to === 'no_show' ? await requireSlot(write, record.slotId) : undefined;
  if (!allowedMoves(record.status, slot, now).some((step) => step === to)) {
    throw new Refusal(
      'invalid_transition',
      `This reservation is ${record.status} and cannot become ${to} now.`,
      { record },
    );
  }

  const actedAt = at ? clamp(Date.parse(at), 0, now) : now;
  const moved = withMove(record, { to, by, at: toIso(actedAt), reason: reason || null });
  await db
    .updateTable('reservations')
    .set({ status: to, history: JSON.stringify(moved.history), revision })
    .where('id', '=', id)
    .execute();

  if (!holdsGoodsAndPlace(to)) {
    await releaseGoodsAndPlace(write, moved);
    notifySeller(write, { kind: 'cancelled_reservation', reservation: moved });
  }
  return moved;
}

export async function cancelForCustomer(writer: Writer, id: string, reason: Transition['reason']) {
  const { sellerId } = await requireAnyReservation(writer.db, id);
  return writeForSeller(writer, sellerId, (write) =>
    moveReservation(write, id, { to: 'cancelled', by: 'customer', reason }),
  );
}
