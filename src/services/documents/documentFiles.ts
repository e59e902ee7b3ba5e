import { Directory, File } from 'expo-file-system';

import { isPdf } from '@domain/documents';

import type { DocumentFiles } from './pdf';
import { documentsFolder, savedFile } from './savedFile';

export const documentFiles: DocumentFiles = {
  async savedIds() {
    const root = documentsFolder();
    return (root.exists ? root.list() : [])
      .filter((entry) => entry instanceof Directory && entry.list().length > 0)
      .map(({ name }) => name);
  },

  async download({ id, name, link, signal, onProgress }) {
    const root = documentsFolder();
    root.create({ idempotent: true });
    // Android writes straight into the target, and leaves what arrived when the download breaks.
    const partial = new File(root, `${id}.part`);
    try {
      const whole = await File.downloadFileAsync(link, partial, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
      if (!isPdf(await whole.bytes()) || signal.aborted) throw new Error('No PDF arrived');
      const folder = new Directory(root, id);
      folder.create({ idempotent: true });
      await whole.move(new File(folder, name));
    } finally {
      if (partial.exists) partial.delete();
    }
  },

  read: async (id) => savedFile(id).bytes(),

  async removeAll() {
    const root = documentsFolder();
    if (root.exists) root.delete();
  },
};
