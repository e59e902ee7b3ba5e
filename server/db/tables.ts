import type { Kysely } from 'kysely';

import type { SellerDocument } from '@domain/schemas/document';
import type { Offer } from '@domain/schemas/offer';
import type { Reservation } from '@domain/schemas/reservation';
import type { Seller } from '@domain/schemas/seller';
import type { PickupSlot } from '@domain/schemas/slot';

/** 0 or 1, since SQLite has no booleans. */
type Flag = number;
type Json = string;
type Milliseconds = number;

/** The seller's revision at which a row last changed. */
interface Revised {
  revision: number;
}

type Toggle = Extract<keyof Seller, `notify${string}`>;

export interface SellerRow extends Omit<Seller, Toggle | 'pushToken'>, Record<Toggle, Flag>, Revised {
  passwordHash: string;
  locked: Flag;
  createdAt: string;
}

export interface OfferRow extends Omit<Offer, 'stock' | 'photoIds' | 'photos'>, Revised {
  album: Json;
}

export interface SlotRow extends PickupSlot, Revised {}

export interface ReservationRow extends Omit<Reservation, 'items' | 'history'>, Revised {
  items: Json;
  history: Json;
  /** Copied from the slot, so that one index answers every list. */
  slotStartsAt: string;
  placedAt: string;
  searchKey: string;
}

export interface DocumentRow extends Omit<SellerDocument, 'fileUrl'>, Revised {}

export interface Tables {
  /** One row, shared by all servers. */
  installation: { epoch: string; linkSecret: string };
  sellers: SellerRow;
  /** A sign-in's id is the hash of its refresh token. */
  signIns: {
    id: string;
    sellerId: string;
    expiresAt: Milliseconds;
    pushToken: string | null;
    pushTokenHash: string | null;
  };
  accessTokens: { id: string; signInId: string; expiresAt: Milliseconds };
  signInFailures: { id: string; emailHash: string; network: string; expiresAt: Milliseconds };
  idempotencyKeys: { id: string; request: string; answer: Json; expiresAt: Milliseconds };
  offers: OfferRow;
  photoFiles: { id: string; offerId: string; thumbnail: Buffer<ArrayBuffer>; full: Buffer<ArrayBuffer> };
  slots: SlotRow;
  reservations: ReservationRow;
  documents: DocumentRow;
  documentFiles: { id: string; pdf: Buffer<ArrayBuffer> };
  deletedOffers: { id: string; sellerId: string } & Revised;
  deletedSlots: { id: string; sellerId: string } & Revised;
}

export type Database = Kysely<Tables>;
