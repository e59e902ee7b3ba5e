import { createStore } from 'zustand/vanilla';

import { fileAddress } from '@/services/backend/address';
import type { SellerApi } from '@/services/backend/sellerApi';
import type { DocumentFiles } from '@/services/documents/pdf';

import type { CancelTimer, Clock } from '../device';

const SILENCE_MS = 15_000;
const PROMPT_MS = 1500;

/** While a document downloads, the share of it that has arrived. */
type FileState = 'saved' | number | undefined;

interface Options {
  api: Pick<SellerApi, 'document'>;
  files: DocumentFiles;
  clock: Clock;
  /** The end of the sign-in. */
  signal: AbortSignal;
}

/** Which documents are on this phone, and which are on their way. */
export function createDownloads({ api, files, clock, signal }: Options) {
  const store = createStore<Record<string, FileState>>(() => ({}));
  files.savedIds().then(
    (ids) => store.setState(Object.fromEntries(ids.map((id) => [id, 'saved' as const]))),
    // They can be downloaded again.
    () => undefined,
  );

  /** The link in the cache has usually expired. */
  const freshLink = async (id: string) => fileAddress((await api.document(id)).fileUrl);

  /** For a saved document, which is not worth a wait on weak signal. */
  const linkIfPrompt = (id: string) =>
    new Promise<string | null>((resolve) => {
      clock.after(PROMPT_MS, () => resolve(null));
      freshLink(id).then(resolve, () => resolve(null));
    });

  /** Resolves with the link that it used. It gives up on silence, not on duration. */
  async function download(id: string, name: string) {
    const transfer = new AbortController();
    const abort = () => transfer.abort();
    let cancelSilence: CancelTimer | undefined;
    let outcome: FileState;

    function onProgress(fraction: number) {
      if (transfer.signal.aborted) return;
      cancelSilence?.();
      cancelSilence = clock.after(SILENCE_MS, abort);
      store.setState({ [id]: fraction });
    }

    signal.addEventListener('abort', abort);
    onProgress(0);
    try {
      const link = await freshLink(id);
      await files.download({ id, name, link, signal: transfer.signal, onProgress });
      outcome = 'saved';
      return link;
    } finally {
      // A last progress event may still be on its way.
      abort();
      cancelSilence?.();
      signal.removeEventListener('abort', abort);
      store.setState({ [id]: outcome });
    }
  }

  return { store, linkIfPrompt, download };
}
