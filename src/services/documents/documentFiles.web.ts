import axios from 'axios';
import { delMany, get, keys, set } from 'idb-keyval';

import { isPdf } from '@domain/documents';

import type { DocumentFiles } from './pdf';

const FOLDER = 'gerla/documents/';

const savedKeys = async () => (await keys<string>()).filter((key) => key.startsWith(FOLDER));

export const documentFiles: DocumentFiles = {
  savedIds: async () => (await savedKeys()).map((key) => key.slice(FOLDER.length)),

  async download({ id, link, signal, onProgress }) {
    const { data } = await axios.get<ArrayBuffer>(link, {
      responseType: 'arraybuffer',
      signal,
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    if (!isPdf(new Uint8Array(data))) throw new Error('No PDF arrived');
    await set(FOLDER + id, data);
  },

  async read(id) {
    const saved = await get<ArrayBuffer>(FOLDER + id);
    if (!saved) throw new Error('The document is not saved');
    return new Uint8Array(saved);
  },

  removeAll: async () => delMany(await savedKeys()),
};
