import { allPages } from '@/services/backend/allPages';
import { refusalOf } from '@/services/backend/failure';
import type { SellerApi } from '@/services/backend/sellerApi';

import type { Snapshot } from './cacheStorage';
import { byId, firstDayKept, withChanges, type WorkingSet } from './workingSet';

/** The server's state as of now: from `/changes` where the known revision still counts, else from the lists. */
export async function fetchSnapshot(
  known: Snapshot,
  api: SellerApi,
  answeredAt: () => number,
): Promise<Snapshot> {
  async function fromChanges(workingSet: WorkingSet, since: string): Promise<Snapshot> {
    const changes = await api.changes(since);
    const firstDay = firstDayKept(answeredAt());
    // A server whose clock ran ahead has cost the cache days that only the lists can bring back.
    if (firstDay < workingSet.firstDay) return fromLists();
    return {
      workingSet: withChanges(workingSet, changes, firstDay),
      revision: changes.revision,
      asOf: answeredAt(),
    };
  }

  async function fromLists() {
    // Alone and first: its revision is then the earliest, and its answer sets the clock.
    const offers = await allPages(api.offers);
    const from = firstDayKept(answeredAt());
    const [seller, slots, reservations, documents] = await Promise.all([
      api.seller(),
      allPages((paging) => api.slots({ ...paging, from })),
      allPages((paging) => api.reservations({ ...paging, from })),
      allPages(api.documents),
    ]);
    const workingSet = {
      firstDay: from,
      seller,
      offers: byId(offers.items),
      slots: byId(slots.items),
      reservations: byId(reservations.items),
      documents: byId(documents.items),
    };

    // Lists read while customers reserve disagree with each other until the changes are applied.
    return fromChanges(workingSet, offers.firstRevision);
  }

  if (known.revision === null) return fromLists();
  return fromChanges(known.workingSet, known.revision).catch((error: unknown) => {
    if (refusalOf(error)?.status === 410) return fromLists();
    throw error;
  });
}
