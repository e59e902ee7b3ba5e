import type { Seller, SellerSettings } from '@domain/schemas/seller';

import type { Caller } from './caller';
import { toFlag, toSeller } from './sellers';
import type { Database } from '../db/tables';
import type { Write } from '../db/write';
import { sha256 } from '../secrets';

/** A phone's token leaves the sign-in that held it before, also another seller's. */
async function claimPushToken(db: Database, signInId: string, pushToken: string | null) {
  const pushTokenHash = pushToken && sha256(pushToken);
  if (pushTokenHash) {
    await db
      .updateTable('signIns')
      .set({ pushToken: null, pushTokenHash: null })
      .where('pushTokenHash', '=', pushTokenHash)
      .execute();
  }
  await db.updateTable('signIns').set({ pushToken, pushTokenHash }).where('id', '=', signInId).execute();
}

export async function saveSettings(
  { db, sellerId, revision }: Write,
  caller: Caller,
  { pushToken, ...settings }: SellerSettings,
): Promise<Seller> {
  if (pushToken !== undefined) await claimPushToken(db, caller.signInId, pushToken);
  const row = await db
    .updateTable('sellers')
    .set({
      ...settings,
      revision,
      notifyNewReservation: toFlag(settings.notifyNewReservation),
      notifyCancelledReservation: toFlag(settings.notifyCancelledReservation),
      notifySlotReminder: toFlag(settings.notifySlotReminder),
    })
    .where('id', '=', sellerId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toSeller(row, pushToken === undefined ? caller.seller.pushToken : pushToken);
}
