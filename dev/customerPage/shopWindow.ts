import sortBy from 'lodash/sortBy';

import { QR_TOKEN_BYTES } from '@domain/reservationCode';
import { scanVerdict, VERDICTS } from '@domain/scanVerdict';
import type { Offer } from '@domain/schemas/offer';
import type { Reservation } from '@domain/schemas/reservation';
import type { PickupSlot } from '@domain/schemas/slot';
import { hasEnded } from '@domain/slots';

import type { ApiCaller } from '../marketplace/apiCaller';
import type { Shop } from '../marketplace/shop';

export type Code = Pick<Reservation, 'code' | 'qrToken'>;

/** No real code has a zero in it. */
const NOBODYS: Code = { code: 'W4T0K7XD', qrToken: 'a0'.repeat(QR_TOKEN_BYTES) };

/** What a customer can reserve right now, and a code that gets each verdict. */
export async function lookAtShop(operator: ApiCaller, shop: Shop, neighbour: Shop) {
  const [onSale, allSlots, reservations, neighbours] = await Promise.all([
    operator.get<{ offers: Offer[]; slots: PickupSlot[] }>(`/operator/sellers/${shop.seller.id}/shop`),
    shop.slots(),
    shop.reservations(),
    neighbour.reservations(),
  ]);
  const ahead = reservations.filter(({ slotId }) =>
    allSlots.some((slot) => slot.id === slotId && !hasEnded(slot, Date.now())),
  );
  // The shortest history first, so that the valid one can still be cancelled.
  const candidates = [...sortBy(ahead, 'history.length'), ...reservations.toReversed(), ...neighbours];

  const samples = VERDICTS.map((verdict) => ({
    verdict,
    sample:
      verdict === 'unknown_code'
        ? NOBODYS
        : candidates.find((candidate) => scanVerdict(candidate, shop.seller.id) === verdict),
  }));
  return { ...onSale, seller: shop.seller, allSlots, reservations, samples };
}

export type ShopWindow = Awaited<ReturnType<typeof lookAtShop>>;
