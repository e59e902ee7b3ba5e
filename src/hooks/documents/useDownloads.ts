import { useStore } from 'zustand';

import { useShop } from '@/hooks/useShop';
import { documentFiles } from '@/services/documents/documentFiles';
import { systemClock } from '@/sync/device';
import { createDownloads } from '@/sync/documents/downloads';
import { perVersion } from '@/sync/lookups';
import type { Shop } from '@/sync/shop';

/** Made when Documents first opens, and kept for the rest of the sign-in. */
const downloadsOf = perVersion(({ api, signal }: Shop) =>
  createDownloads({ api, signal, files: documentFiles, clock: systemClock }),
);

export const useDownloads = () => downloadsOf(useShop());

export const useFileState = (id: string) => useStore(useDownloads().store, (files) => files[id]);
