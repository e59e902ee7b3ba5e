import { File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './photo';

export function photoFilesOf(sellerId: string): PhotoFiles {
  // Never stored: iOS gives the documents folder a new path with each update of the app.
  const fileOf = (id: string) => new File(Paths.document, 'photos', sellerId, `${id}.jpg`);

  async function address(id: string) {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  }

  return {
    address,

    async keep(id, uri) {
      const file = fileOf(id);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).move(file);
    },

    async formPart(id) {
      const uri = await address(id);
      // React Native streams a part of this shape from the disk. The DOM's types do not know it.
      return uri === null ? null : ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    },

    async remove(id) {
      const file = fileOf(id);
      if (file.exists) file.delete();
    },
  };
}
