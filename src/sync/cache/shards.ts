import chunk from 'lodash/chunk';

import type { Reservation } from '@domain/schemas/reservation';

import { reservationsBySlot } from '../lookups';
import { byId, type WorkingSet } from './workingSet';

/** Keeps the largest possible shard well below the 2 MB that Android reads in one value. */
const RECORDS_PER_SHARD = 100;

type Collection = 'offers' | 'slots' | 'documents' | 'reservations';
type RecordOf<Name extends Collection> = NonNullable<ReturnType<WorkingSet[Name]['get']>>;

/** A piece of the cache that is stored, and replaced, on its own. */
export interface Shard {
  collection: Collection;
  records: readonly { id: string }[];
}

/** The most needed first: the lists, then the reservations of the slots nearest to now. */
export function toShards({ offers, slots, documents, reservations }: WorkingSet, now: number): Shard[] {
  const cut = (collection: Collection, records: Iterable<{ id: string }> = []) =>
    chunk([...records], RECORDS_PER_SHARD).map((part) => ({ collection, records: part }));
  const nearestFirst = [...slots.values()]
    .map(({ id, startsAt }) => ({ id, distance: Math.abs(Date.parse(startsAt) - now) }))
    .sort((one, other) => one.distance - other.distance);

  return [
    ...cut('slots', slots.values()),
    ...cut('offers', offers.values()),
    ...cut('documents', documents.values()),
    ...nearestFirst.flatMap(({ id }) => cut('reservations', reservationsBySlot(reservations).get(id))),
  ];
}

export function fromShards(shards: readonly Shard[]): Pick<WorkingSet, Collection> {
  const gather = <Name extends Collection>(name: Name) =>
    byId(
      shards.flatMap(({ collection, records }) => (collection === name ? (records as RecordOf<Name>[]) : [])),
    );
  return {
    offers: gather('offers'),
    slots: gather('slots'),
    documents: gather('documents'),
    reservations: gather('reservations'),
  };
}

/** Without field names a reservation takes half the room, which lets 5,000 fit on Android. */
const pack = ({
  id,
  code,
  qrToken,
  customerName,
  customerPhone,
  totalRappen,
  paymentState,
  status,
  items,
  history,
}: Reservation) =>
  [
    id,
    code,
    qrToken,
    customerName,
    customerPhone,
    totalRappen,
    paymentState,
    status,
    items.map(
      (item) => [item.offerId, item.nameSnapshot, item.unit, item.unitPriceRappen, item.quantity] as const,
    ),
    history.map((change) => [change.from, change.to, change.at, change.by, change.reason] as const),
  ] as const;

type Owners = Pick<Reservation, 'sellerId' | 'slotId'>;

function unpack(packed: ReturnType<typeof pack>, { sellerId, slotId }: Owners): Reservation {
  const [id, code, qrToken, customerName, customerPhone, totalRappen, paymentState, status, items, history] =
    packed;
  return {
    id,
    code,
    qrToken,
    sellerId,
    slotId,
    customerName,
    customerPhone,
    totalRappen,
    paymentState,
    status,
    items: items.map(([offerId, nameSnapshot, unit, unitPriceRappen, quantity]) => ({
      offerId,
      nameSnapshot,
      unit,
      unitPriceRappen,
      quantity,
    })),
    history: history.map(([from, to, at, by, reason]) => ({ from, to, at, by, reason })),
  };
}

type StoredShard = Shard | (Owners & { packed: ReturnType<typeof pack>[] });

export function encodeShard(shard: Shard): StoredShard {
  if (shard.collection !== 'reservations') return shard;
  const reservations = shard.records as [Reservation, ...Reservation[]];
  const [{ sellerId, slotId }] = reservations;
  return { sellerId, slotId, packed: reservations.map(pack) };
}

export function decodeShard(data: unknown): Shard {
  const stored = data as StoredShard;
  if ('packed' in stored) {
    return { collection: 'reservations', records: stored.packed.map((packed) => unpack(packed, stored)) };
  }
  if (!stored.records.every(({ id }) => id)) throw new Error('Not a shard');
  return stored;
}
