import type { Changes } from '@domain/schemas/changes';
import type { SellerDocument } from '@domain/schemas/document';
import type { Offer, OfferEdit, Photo } from '@domain/schemas/offer';
import type { Page, Paging } from '@domain/schemas/page';
import type { Reservation, ReservationFilter, ScanResult, Transition } from '@domain/schemas/reservation';
import type { Seller, SellerSettings } from '@domain/schemas/seller';
import type { NewSlots, PickupSlot, SlotEdit } from '@domain/schemas/slot';

import type { Client } from './client';
import type { BackendRequest } from './transport';

export type ScanQuery = { token: string } | { code: string };
type DayRange = Pick<ReservationFilter, 'from' | 'to'>;

/** The seller's routes. A write takes its idempotency key last: repeating it changes nothing twice. */
export function createSellerApi(client: Client) {
  const list = <Item>(path: string, query: BackendRequest['query']) =>
    client<Page<Item>>({ method: 'GET', path, query, expect: 'revision' });
  const read = <Item extends { id: string }>(collection: string, id: string) =>
    client<Item>({ method: 'GET', path: `${collection}/${encodeURIComponent(id)}`, expect: 'id' });
  const keyed = (key: string) => ({ 'Idempotency-Key': key });
  const put = <Item extends { id: string }>(path: string, body: unknown, key: string) =>
    client<Item>({ method: 'PUT', path, body, headers: keyed(key), expect: 'id' });
  const remove = (path: string, key: string, query?: BackendRequest['query']) =>
    client<void>({ method: 'DELETE', path, query, headers: keyed(key), expect: null });

  return {
    seller: () => client<Seller>({ method: 'GET', path: '/me', expect: 'shopName' }),
    saveSettings: (settings: SellerSettings, key: string) => put<Seller>('/me', settings, key),
    changes: (since: string) =>
      client<Changes>({ method: 'GET', path: '/changes', query: { since }, expect: 'revision' }),

    reservations: (query: ReservationFilter & Paging) => list<Reservation>('/reservations', query),
    reservation: (id: string) => read<Reservation>('/reservations', id),
    transition: (id: string, body: Transition, key: string) =>
      client<Reservation>({
        method: 'POST',
        path: `/reservations/${id}/transition`,
        body,
        headers: keyed(key),
        expect: 'history',
      }),
    scan: (body: ScanQuery) => client<ScanResult>({ method: 'POST', path: '/scan', body, expect: 'verdict' }),

    slots: (query: DayRange & Paging) => list<PickupSlot>('/slots', query),
    slot: (id: string) => read<PickupSlot>('/slots', id),
    createSlots: (body: NewSlots, key: string) =>
      client<{ items: PickupSlot[] }>({
        method: 'POST',
        path: '/slots',
        body,
        headers: keyed(key),
        expect: 'items',
      }),
    saveSlot: (id: string, edit: SlotEdit, key: string) => put<PickupSlot>(`/slots/${id}`, edit, key),
    deleteSlot: (id: string, { following }: { following: boolean }, key: string) =>
      remove(`/slots/${id}`, key, following ? { following: 'true' } : undefined),

    offers: (query: Paging) => list<Offer>('/offers', query),
    saveOffer: (id: string, edit: OfferEdit, key: string) => put<Offer>(`/offers/${id}`, edit, key),
    deleteOffer: (id: string, key: string) => remove(`/offers/${id}`, key),
    uploadPhoto: (offerId: string, body: FormData, onUploadProgress: (fraction: number) => void) =>
      client<Photo>({
        method: 'POST',
        path: `/offers/${offerId}/photos`,
        body,
        onUploadProgress,
        expect: 'thumbnailUrl',
      }),
    deletePhoto: (offerId: string, photoId: string, key: string) =>
      remove(`/offers/${offerId}/photos/${photoId}`, key),

    documents: (query: Paging) => list<SellerDocument>('/documents', query),
    document: (id: string) => read<SellerDocument>('/documents', id),
  };
}

export type SellerApi = ReturnType<typeof createSellerApi>;
