import type { Database } from './tables';
import { randomSecret } from '../secrets';

export const readInstallation = (db: Database) =>
  db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();

/** A server cannot tell that its database was restored from a backup, so every start voids all revisions. */
export const drawEpoch = (db: Database) =>
  db
    .updateTable('installation')
    .set({ epoch: randomSecret(8) })
    .execute();
