import type { Seller } from '@domain/schemas/seller';
import type { Day } from '@domain/zurichTime';

import { seal } from '../envelope';
import { createLane } from '../lane';
import { sameItems } from '../sameItems';
import type { Shelf } from '../shelf';
import { decodeShard, encodeShard, fromShards, type Shard, toShards } from './shards';
import type { WorkingSet } from './workingSet';

/** Half of Android's 6 MB. The rest is the queue's. */
const CACHE_CHARACTERS = 3_000_000;

const CACHE_FOLDER = 'cache/';
const INDEX = `${CACHE_FOLDER}index`;
const SHARDS = `${CACHE_FOLDER}shards/`;

export interface Snapshot {
  workingSet: WorkingSet;
  /** Null while the working set is not whole: then only the lists can complete it. */
  revision: string | null;
  /** When the server last confirmed it. Null before the first load. */
  asOf: number | null;
}

interface Index extends Omit<Snapshot, 'workingSet'> {
  firstDay: Day;
  seller: Seller;
  shardNames: string[];
}

interface PlacedShard extends Shard {
  name: string;
  size: number;
}

const sizeOf = (shards: readonly PlacedShard[]) => shards.reduce((sum, { size }) => sum + size, 0);
const namesOf = (shards: readonly PlacedShard[]) => shards.map(({ name }) => name);

/** The half of the reservations that is furthest from now. */
function leastNeeded<Piece extends Shard>(shards: readonly Piece[]) {
  const dispensable = shards.filter(({ collection }) => collection === 'reservations');
  return dispensable.slice(Math.floor(dispensable.length / 2));
}

function decodeIndex(data: unknown): Index {
  const index = data as Index;
  if (!index.seller.id || !index.firstDay || !Array.isArray(index.shardNames))
    throw new Error('Not an index');
  return index;
}

/**
 * Keeps the cache in shards. A changed shard is written under a new name and the index last,
 * so a phone that dies halfway still holds the previous snapshot, whole.
 */
export function createCacheStorage(shelf: Shelf, newId: () => string) {
  const inTurn = createLane();
  let placed: PlacedShard[] = [];

  async function load(): Promise<Snapshot | null> {
    const [index] = await shelf.read([INDEX], decodeIndex);
    const shardNames = index?.shardNames ?? [];
    const orphans = (await shelf.names(SHARDS)).filter((name) => !shardNames.includes(name));
    await shelf.remove(orphans).catch(() => undefined);
    if (!index) return null;

    placed = await shelf.read(shardNames, (data, { name, text }) => ({
      ...decodeShard(data),
      name,
      size: text.length,
    }));
    return {
      workingSet: { firstDay: index.firstDay, seller: index.seller, ...fromShards(placed) },
      revision: placed.length === shardNames.length ? index.revision : null,
      asOf: index.asOf,
    };
  }

  /** As many shards as the budget holds, and the texts of those that are not stored yet. */
  function plan(shards: readonly Shard[]) {
    const byFirstRecord = new Map(placed.map((shard) => [shard.records[0], shard]));
    const kept: PlacedShard[] = [];
    const writes: [name: string, text: string][] = [];
    let room = CACHE_CHARACTERS;

    for (const shard of shards) {
      const old = byFirstRecord.get(shard.records[0]);
      const unchanged = old && sameItems(old.records, shard.records) ? old : undefined;
      const text = unchanged ? '' : seal(encodeShard(shard));
      const next = unchanged ?? { ...shard, name: SHARDS + newId(), size: text.length };
      room -= next.size;
      if (room < 0) break;
      kept.push(next);
      if (!unchanged) writes.push([next.name, text]);
    }
    return { kept, writes };
  }

  async function drop(shards: readonly PlacedShard[]) {
    placed = placed.filter((shard) => !shards.includes(shard));
    await shelf.remove(namesOf(shards));
  }

  const makeRoom = () => drop(leastNeeded(placed));

  async function store({ workingSet, revision, asOf }: Snapshot, shards: readonly Shard[]) {
    const { kept, writes } = plan(shards);
    const outdated = placed.filter((shard) => !kept.includes(shard));
    const { firstDay, seller } = workingSet;
    const index: Index = {
      firstDay,
      seller,
      asOf,
      revision: kept.length === shards.length ? revision : null,
      shardNames: namesOf(kept),
    };

    // Two whole snapshots side by side would crowd out the queue.
    if (sizeOf(kept) + sizeOf(outdated) > CACHE_CHARACTERS * 1.25) await drop(outdated);
    try {
      await shelf.write(writes);
      await shelf.write([[INDEX, seal(index)]]);
    } catch (error) {
      await shelf.remove(writes.map(([name]) => name));
      throw error;
    }
    placed = kept;
    await shelf.remove(namesOf(outdated));
  }

  /** On a full phone a part is stored: until something is, answered actions cannot leave the queue. */
  async function save(snapshot: Snapshot, shards: readonly Shard[]): Promise<void> {
    await store(snapshot, shards).catch(async (error: unknown) => {
      const spared = leastNeeded(shards).length;
      if (spared === 0) throw error;
      await makeRoom();
      await save({ ...snapshot, revision: null }, shards.slice(0, -spared));
    });
  }

  return {
    load: () => inTurn(load),
    save: (snapshot: Snapshot, now: number) =>
      inTurn(() => save(snapshot, toShards(snapshot.workingSet, now))),
    clear: () => inTurn(() => shelf.clear(CACHE_FOLDER)),
    makeRoom: () => inTurn(makeRoom),
  };
}
