import type { PhotoFiles } from '@/services/photos/photo';

/** A test device's `photoFilesOf`. It keeps what a `data:` address holds. */
export function memoryPhotoFiles(disk = new Map<string, Blob>()) {
  return (sellerId: string): PhotoFiles => {
    const pathOf = (id: string) => `${sellerId}/${id}`;
    return {
      keep: async (id, uri) => void disk.set(pathOf(id), await (await fetch(uri)).blob()),
      address: async (id) => (disk.has(pathOf(id)) ? pathOf(id) : null),
      formPart: async (id) => disk.get(pathOf(id)) ?? null,
      remove: async (id) => void disk.delete(pathOf(id)),
    };
  };
}
