import { randomUUID } from 'node:crypto';

import { toIso } from '@domain/zurichTime';

import { createClient, formWith, succeeded } from './client';

export const OPERATOR_KEY = 'the-operator-key-of-the-tests';
export const PASSWORD = 'alpine-meadow';
export const PDF = '%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n';

export const SLOT = {
  startsAt: '2027-06-05T07:00:00Z',
  endsAt: '2027-06-05T09:00:00Z',
  capacity: 9,
  locationLabel: 'Hof',
};

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const newSeller = (details = {}) => ({
  email: `${randomUUID()}@example.ch`,
  password: PASSWORD,
  shopName: 'Hof Sonnhalde',
  canton: 'BE',
  defaultLocation: 'Bundesplatz, Bern',
  language: 'en',
  ...details,
});

/** A new, signed-in seller. `add…` must succeed and gives the record; the other calls give the bare answer. */
export async function openShop(url: string, now: () => number, details = {}) {
  const anyone = createClient(url);
  const operator = anyone.as(OPERATOR_KEY);
  const seller = await succeeded(operator.post('/operator/sellers', newSeller(details)));
  let slotsAdded = 0;

  async function signIn() {
    const tokens = await succeeded(anyone.post('/auth/sign-in', { email: seller.email, password: PASSWORD }));
    return { ...anyone.as(tokens.accessToken), tokens };
  }
  const phone = await signIn();

  /** Without times, each slot lies a day after the last. */
  function planSlots(wish = {}, client = phone) {
    const start = now() + HOUR + DAY * slotsAdded++;
    const times = { startsAt: toIso(start), endsAt: toIso(start + 2 * HOUR) };
    return client.post('/slots', { ...times, capacity: 500, locationLabel: 'Bundesplatz', ...wish });
  }

  const order = (slot, offer, { quantity = 1, ...wish } = {}) => ({
    slotId: slot.id,
    customerName: 'Käthi Müller',
    customerPhone: '+41795550123',
    paymentState: 'on_pickup',
    items: [{ offerId: offer.id, quantity }],
    ...wish,
  });
  const reserve = (slot, offer, wish?) => operator.post('/operator/reservations', order(slot, offer, wish));

  const move = ({ id }, to, more = {}) =>
    phone.post(`/reservations/${id}/transition`, {
      to,
      ...(to === 'cancelled' && { reason: 'Hail' }),
      ...more,
    });

  function issueDocument(fields = {}, file: Uint8Array | string = PDF) {
    const statement = {
      type: 'statement',
      periodStart: '2027-01-01',
      periodEnd: '2027-01-31',
      amountRappen: 421_835,
    };
    return operator.post(
      `/operator/sellers/${seller.id}/documents`,
      formWith(file, { ...statement, ...fields }),
    );
  }

  return {
    seller,
    phone,
    operator,
    signIn,
    planSlots,
    order,
    reserve,
    move,
    issueDocument,
    upload: (offer, file, fields?) => phone.post(`/offers/${offer.id}/photos`, formWith(file, fields)),
    addOffer: (wish = {}) =>
      succeeded(phone.put(`/offers/${randomUUID()}`, { name: 'Alpkäse', priceRappen: 450, ...wish })),
    addSlot: async (wish?) => (await succeeded(planSlots(wish))).items[0],
    async addReservation(slot, offer, { through = [], ...wish } = {}) {
      let reservation = await succeeded(reserve(slot, offer, wish));
      for (const to of through) reservation = await succeeded(move(reservation, to));
      return reservation;
    },
    list: async (path: string) => (await succeeded(phone.get(path))).items,
    readOffer: async ({ id }) =>
      (await succeeded(phone.get('/offers'))).items.find((offer) => offer.id === id),
    readSlot: ({ id }) => succeeded(phone.get(`/slots/${id}`)),
    revision: async () => (await succeeded(phone.get('/offers?limit=1'))).revision,
    changesSince: (revision: string) => succeeded(phone.get(`/changes?since=${revision}`)),
  };
}
