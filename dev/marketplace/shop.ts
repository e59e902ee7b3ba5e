import { randomUUID } from 'node:crypto';

import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import { LIMITS } from '@domain/limits';
import type { SellerDocument } from '@domain/schemas/document';
import type { Offer, OfferEdit, Photo } from '@domain/schemas/offer';
import type { Page } from '@domain/schemas/page';
import type { NewReservation, Reservation } from '@domain/schemas/reservation';
import type { Credentials, SignIn } from '@domain/schemas/seller';
import type { NewSlots, PickupSlot, SlotEdit } from '@domain/schemas/slot';
import { hasEnded } from '@domain/slots';
import type { Status } from '@domain/statusTable';
import { toIso } from '@domain/zurichTime';

import type { Clock } from '../clock';
import { createApiCaller, multipart, type ApiCaller, type Send } from './apiCaller';
import { customer } from './customers';
import { drawDocument, type DocumentContent } from './documentPdf';

type Identified = { id: string };
type SlotWish = Partial<NewSlots> & { startsInMinutes?: number; minutes?: number };
type ReservationWish = Partial<Omit<NewReservation, 'slotId'>> & {
  slot?: PickupSlot;
  offer?: Identified;
  quantity?: number;
  status?: Status;
};

export const STEPS_TO: Record<Status, Status[]> = {
  pending: [],
  confirmed: ['confirmed'],
  ready: ['confirmed', 'ready'],
  collected: ['confirmed', 'ready', 'collected'],
  cancelled: ['cancelled'],
  no_show: ['confirmed', 'ready', 'no_show'],
};

/** One seller's shop, worked from a phone of its own. Whatever a call leaves out gets a plain default. */
export async function openShop(
  credentials: Credentials,
  { send, operator, clock }: { send: Send; operator: ApiCaller; clock: Clock },
) {
  const signIn = () => createApiCaller(send).post<SignIn>('/auth/sign-in', credentials);
  let signedIn = signIn();
  const { seller } = await signedIn;
  const api = createApiCaller(send, {
    token: async () => (await signedIn).accessToken,
    renew: () => (signedIn = signIn()),
  });
  const list = async <Item>(path: string) =>
    (await api.get<Page<Item>>(`${path}?limit=${LIMITS.pageSize}`)).items;
  const added = { offers: [] as Offer[], slots: [] as PickupSlot[], reservations: 0 };

  async function addOffer(wish: OfferEdit = {}) {
    const defaults = { name: 'Sourdough loaf', priceRappen: 760 };
    const offer = await api.put<Offer>(`/offers/${randomUUID()}`, { ...defaults, ...wish });
    added.offers.push(offer);
    return offer;
  }

  /** Without a time, the first starts in 90 minutes and each further one a day later. It may lie in the past. */
  async function addSlots({ startsInMinutes, minutes = 120, ...wish }: SlotWish = {}) {
    const lead = startsInMinutes ?? 90 + added.slots.length * minutesInDay;
    const start = wish.startsAt ? Date.parse(wish.startsAt) : clock.now() + lead * millisecondsInMinute;
    const { items } = await clock.at(Math.min(start, clock.now()), () =>
      api.post<{ items: [PickupSlot, ...PickupSlot[]] }>('/slots', {
        startsAt: toIso(start),
        endsAt: toIso(start + minutes * millisecondsInMinute),
        capacity: LIMITS.capacity.max,
        locationLabel: seller.defaultLocation,
        ...wish,
      }),
    );
    added.slots.push(...items);
    return items;
  }
  const addSlot = async (wish?: SlotWish) => (await addSlots(wish))[0];

  const move = ({ id }: Identified, to: Status, reason = to === 'cancelled' ? 'Sold out' : undefined) =>
    api.post<Reservation>(`/reservations/${id}/transition`, { to, reason });

  /** Takes the first slot and offer that were added, or adds them, and walks the reservation to `status`. */
  async function reserve({
    slot,
    offer,
    quantity = 1,
    items,
    status = 'pending',
    ...wish
  }: ReservationWish = {}) {
    slot ??= added.slots[0] ?? (await addSlot());
    items ??= [{ offerId: (offer ?? added.offers[0] ?? (await addOffer())).id, quantity }];
    const order = {
      ...customer(added.reservations++),
      paymentState: 'on_pickup',
      ...wish,
      slotId: slot.id,
      items,
    };

    const placedAt = hasEnded(slot, clock.now()) ? slot.startsAt : clock.now();
    let reservation = await clock.at(placedAt, () =>
      operator.post<Reservation>('/operator/reservations', order),
    );
    for (const to of STEPS_TO[status]) {
      reservation = await clock.at(to === 'no_show' ? slot.endsAt : placedAt, () => move(reservation, to));
    }
    return reservation;
  }

  async function reserveMany(
    count: number,
    wish: ReservationWish | ((index: number) => ReservationWish) = {},
  ) {
    const reservations: Reservation[] = [];
    for (let index = 0; index < count; index++) {
      reservations.push(await reserve(typeof wish === 'function' ? wish(index) : wish));
    }
    return reservations;
  }

  async function addDocument(wish: Partial<DocumentContent> = {}) {
    const content: DocumentContent = {
      type: 'statement',
      periodStart: '2026-11-01',
      periodEnd: '2026-11-30',
      amountRappen: 421_835,
      issuedAt: toIso(clock.now()),
      ...wish,
    };
    const { type, periodStart, periodEnd, amountRappen, issuedAt } = content;
    const fields = { type, periodStart, periodEnd, amountRappen };
    const form = multipart(await drawDocument(seller, content), 'application/pdf', fields);
    return clock.at(issuedAt, () =>
      operator.post<SellerDocument>(`/operator/sellers/${seller.id}/documents`, form),
    );
  }

  return {
    ...credentials,
    seller,
    api,
    signIn,
    addOffer,
    addSlot,
    addSlots,
    addDocument,
    reserve,
    reserveMany,
    move,
    addPhoto: ({ id }: Identified, jpeg: Uint8Array) =>
      api.post<Photo>(`/offers/${id}/photos`, multipart(jpeg, 'image/jpeg')),
    editOffer: ({ id }: Identified, edit: OfferEdit) => api.put<Offer>(`/offers/${id}`, edit),
    editSlot: ({ id }: Identified, edit: SlotEdit) => api.put<PickupSlot>(`/slots/${id}`, edit),
    customerCancels: ({ id }: Identified, reason?: string) =>
      operator.post<Reservation>(`/operator/reservations/${id}/cancel`, { reason }),
    setLocked: (locked: boolean) => operator.put(`/operator/sellers/${seller.id}`, { locked }),
    /** Setting a password ends every sign-in, also when it is the same one. */
    endSignIns: () => operator.put(`/operator/sellers/${seller.id}`, { password: credentials.password }),
    offers: () => list<Offer>('/offers'),
    slots: () => list<PickupSlot>('/slots'),
    reservations: () => list<Reservation>('/reservations'),
    documents: () => list<SellerDocument>('/documents'),
    offer: async ({ id }: Identified) => (await list<Offer>('/offers')).find((offer) => offer.id === id),
    slot: async ({ id }: Identified) => (await list<PickupSlot>('/slots')).find((slot) => slot.id === id),
    reservation: ({ id }: Identified) => operator.get<Reservation>(`/operator/reservations/${id}`),
  };
}

export type Shop = Awaited<ReturnType<typeof openShop>>;
