import { createStore } from 'zustand/vanilla';

import type { Device } from './device';
import { unseal } from './envelope';

/** Where unreadable data goes: first to be reported, then kept once the seller has seen the report. */
const UNREPORTED = 'unreadable/';
const REPORTED = 'kept/';

/** One seller's corner of the phone's storage. Names are paths, such as `queue/<id>`; values are sealed. */
export async function openShelf({ storage, newId }: Pick<Device, 'storage' | 'newId'>, sellerId: string) {
  const root = `gerla/${sellerId}/`;
  const keyOf = (name: string) => root + name;

  async function names(folder: string) {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(keyOf(folder))).map((key) => key.slice(root.length));
  }

  // AsyncStorage refuses empty batches.
  async function write(entries: readonly (readonly [name: string, sealed: string])[]) {
    if (entries.length > 0) await storage.multiSet(entries.map(([name, text]) => [keyOf(name), text]));
  }

  async function remove(doomed: readonly string[]) {
    if (doomed.length > 0) await storage.multiRemove(doomed.map(keyOf));
  }

  async function texts(wanted: readonly string[]) {
    const pairs = wanted.length > 0 ? await storage.multiGet(wanted.map(keyOf)) : [];
    return pairs.flatMap(([key, text]) => (text === null ? [] : [{ name: key.slice(root.length), text }]));
  }

  async function move(name: string, text: string, newName: string) {
    await write([[newName, text]]);
    await remove([name]);
  }

  const unreported = async () => (await names(UNREPORTED)).map((name) => name.slice(UNREPORTED.length));
  const namesAtOpening = await unreported();
  const unreadable = createStore(() => ({ names: namesAtOpening }));

  return {
    names,
    write,
    remove,
    /** What was set aside and is still to be reported. Each name starts with its old one. */
    unreadable,

    /** The values that exist. One for which `decode` throws is set aside, never dropped. */
    async read<Value>(
      wanted: readonly string[],
      decode: (data: unknown, entry: { name: string; text: string }) => Value,
    ) {
      const values: Value[] = [];
      for (const entry of await texts(wanted)) {
        try {
          values.push(decode(unseal(entry.text), entry));
        } catch {
          await move(entry.name, entry.text, `${UNREPORTED}${entry.name}/${newId()}`);
          unreadable.setState({ names: await unreported() });
        }
      }
      return values;
    },

    async markUnreadableReported() {
      for (const { name, text } of await texts(await names(UNREPORTED))) {
        await move(name, text, name.replace(UNREPORTED, REPORTED));
      }
      unreadable.setState({ names: [] });
    },

    /** Empties a folder, with whatever was set aside from it. */
    async clear(folder: string) {
      const found = await Promise.all(['', UNREPORTED, REPORTED].map((place) => names(place + folder)));
      await remove(found.flat());
    },
  };
}

export type Shelf = Awaited<ReturnType<typeof openShelf>>;
