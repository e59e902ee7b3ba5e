/** From AsyncStorage's documentation: the size of its database, and the most that one row can be read at. */
export const ANDROID = { totalBytes: 6 * 1024 * 1024, valueBytes: 2 * 1024 * 1024 };

const bytesOf = (entries: Iterable<[string, string]>) =>
  [...entries].reduce((sum, [key, value]) => sum + Buffer.byteLength(key) + Buffer.byteLength(value), 0);

/** What a phone keeps while it is off, within Android's limits. */
export function createMemoryDisk(stored?: Iterable<[string, string]>) {
  const values = new Map(stored);

  const disk = {
    values,
    capacity: ANDROID.totalBytes,
    bytes: () => bytesOf(values),
    keys: (part: string) => [...values.keys()].filter((key) => key.includes(part)),
    actions: () => disk.keys('/queue/').map((key) => JSON.parse(values.get(key)).data),

    getAllKeys: () => [...values.keys()].sort(),
    multiGet(keys: string[]) {
      const pairs = keys.map((key) => [key, values.get(key) ?? null]);
      if (pairs.some(([, value]) => Buffer.byteLength(value ?? '') > ANDROID.valueBytes)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return pairs;
    },
    multiSet(pairs: [string, string][]) {
      if (bytesOf(new Map([...values, ...pairs])) > disk.capacity)
        throw new Error('Database or disk is full');
      for (const [key, value] of pairs) values.set(key, value);
    },
    multiRemove(keys: string[]) {
      for (const key of keys) values.delete(key);
    },
  };
  return disk;
}
