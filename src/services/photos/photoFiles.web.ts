import { del, get, set } from 'idb-keyval';

import type { PhotoFiles } from './photo';

export function photoFilesOf(sellerId: string): PhotoFiles {
  const keyOf = (id: string) => `gerla/${sellerId}/photos/${id}`;
  const addresses = new Map<string, string>();

  async function formPart(id: string) {
    const bytes = await get<ArrayBuffer>(keyOf(id));
    return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
  }

  return {
    formPart,

    async keep(id, uri) {
      // As bytes, since Safari's private windows store no blobs.
      await set(keyOf(id), await (await fetch(uri)).arrayBuffer());
      addresses.set(id, uri);
    },

    async address(id) {
      const photo = addresses.has(id) ? null : await formPart(id);
      if (photo) addresses.set(id, URL.createObjectURL(photo));
      return addresses.get(id) ?? null;
    },

    async remove(id) {
      await del(keyOf(id));
      URL.revokeObjectURL(addresses.get(id) ?? '');
      addresses.delete(id);
    },
  };
}
