import { randomInt, randomUUID } from 'node:crypto';

import { totalRappen } from '@domain/money';
import { suitsUnit } from '@domain/quantity';
import { CODE_ALPHABET, CODE_LENGTH, QR_TOKEN_BYTES } from '@domain/reservationCode';
import type { Offer } from '@domain/schemas/offer';
import type { NewReservation, Reservation, ReservationItem } from '@domain/schemas/reservation';
import type { PickupSlot } from '@domain/schemas/slot';
import { reservationSearchKey } from '@domain/search';
import { isFull } from '@domain/slots';
import { takeFromStock } from '@domain/stock';
import { toIso } from '@domain/zurichTime';

import { type Write, writeForSeller, type Writer } from '../db/write';
import { requireOffer, toOffer, updateOffer } from '../offers/offers';
import { notifySeller } from '../push/notifySeller';
import { invalidField, notFound, Refusal } from '../refusal';
import { randomSecret } from '../secrets';
import { changeBooked, requireSlot } from '../slots/slots';

/** Some ligatures unfold to 18 letters, and PostgreSQL indexes at most 2,700 bytes a row. */
const SEARCH_KEY_LENGTH = 600;

const drawCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

async function takeGoods(write: Write, wanted: NewReservation['items']): Promise<ReservationItem[]> {
  const items: ReservationItem[] = [];
  // An offer can fill several lines. Storing its stock only at the end keeps a refusal's record true.
  const stocks = new Map<string, Pick<Offer, 'stockThousandths'>>();
  for (const [index, { offerId, quantity }] of wanted.entries()) {
    const record = toOffer(await requireOffer(write, offerId));
    if (!suitsUnit(quantity, record.unit)) {
      const rule = 'Pieces and bunches are whole, and other quantities have up to three decimals.';
      throw invalidField(`items.${index}.quantity`, 'invalid', rule);
    }
    if (record.status === 'paused') throw new Refusal('offer_paused', 'The offer is paused.', { record });

    const left = takeFromStock({ ...record, ...stocks.get(offerId) }, quantity);
    if (!left) throw new Refusal('out_of_stock', 'Not enough of the offer is left.', { record });
    stocks.set(offerId, left);

    items.push({
      offerId,
      quantity,
      nameSnapshot: record.name,
      unit: record.unit,
      unitPriceRappen: record.priceRappen,
    });
  }

  for (const [offerId, { stockThousandths }] of stocks) {
    if (stockThousandths !== null) await updateOffer(write, offerId, { stockThousandths });
  }
  return items;
}

/** Codes are unique across sellers, so one that is taken is drawn again. */
async function storeUnderNewCode(
  write: Write,
  uncoded: Omit<Reservation, 'code'>,
  slot: PickupSlot,
): Promise<Reservation> {
  const reservation = { ...uncoded, code: drawCode() };
  const stored = await write.db
    .insertInto('reservations')
    .values({
      ...reservation,
      items: JSON.stringify(reservation.items),
      history: JSON.stringify(reservation.history),
      searchKey: reservationSearchKey(reservation).slice(0, SEARCH_KEY_LENGTH),
      slotStartsAt: slot.startsAt,
      placedAt: toIso(write.now),
      revision: write.revision,
    })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('id')
    .executeTakeFirst();
  return stored ? reservation : storeUnderNewCode(write, uncoded, slot);
}

async function reserve(write: Write, wanted: NewReservation): Promise<Reservation> {
  const slot = await requireSlot(write, wanted.slotId);
  if (slot.state === 'closed') throw new Refusal('slot_closed', 'The slot is closed.', { record: slot });
  if (isFull(slot)) throw new Refusal('slot_full', 'The slot is fully booked.', { record: slot });

  const items = await takeGoods(write, wanted.items);
  await changeBooked(write, slot.id, 1);
  const reservation = await storeUnderNewCode(
    write,
    {
      id: randomUUID(),
      sellerId: write.sellerId,
      ...wanted,
      items,
      totalRappen: totalRappen(items),
      status: 'pending',
      qrToken: randomSecret(QR_TOKEN_BYTES),
      history: [{ from: null, to: 'pending', at: toIso(write.now), by: 'customer', reason: null }],
    },
    slot,
  );
  notifySeller(write, { kind: 'new_reservation', reservation });
  return reservation;
}

/** Prices and books a customer's reservation, all or nothing. The slot says whose shop it is. */
export async function placeReservation(writer: Writer, wanted: NewReservation): Promise<Reservation> {
  const { sellerId } = await writer.db
    .selectFrom('slots')
    .select('sellerId')
    .where('id', '=', wanted.slotId)
    .executeTakeFirstOrThrow(() => notFound('slot'));
  return writeForSeller(writer, sellerId, (write) => reserve(write, wanted));
}
