import { sql } from 'kysely';

import { STOCK } from './auditor';
import { createPhone } from '../sync/phone';
import type { World } from '../sync/world';

/** Sets up a shop and two signed-in phones once. Each call of the result turns the world back to that moment. */
export async function prepareMorning(world: World) {
  const seller = await world.marketplace.addSeller();
  const offers = [
    await seller.addOffer({ stock: STOCK }),
    await seller.addOffer({ stock: STOCK, unit: 'kg' }),
  ];
  // The first ends during most histories, which brings no-shows and slots that cannot be opened.
  const slots = [await seller.addSlot({ startsInMinutes: -1, minutes: 1.1 }), await seller.addSlot()];
  const reservations = await seller.reserveMany(4, (at) => ({ slot: slots[at % 2] }));

  const originals = [createPhone(world), createPhone(world)];
  for (const phone of originals) {
    await phone.restart();
    await phone.signIn(seller);
    phone.switchOff();
  }

  const run = (statement: string, db = world.db) => sql.raw(statement).execute(db);
  const tables = (await world.db.introspection.getTables()).map(({ name }) => name);
  for (const table of tables) await run(`create temp table morning_${table} as select * from ${table}`);

  return async () => {
    world.clock.rewind();
    await world.db.transaction().execute(async (db) => {
      await run('pragma defer_foreign_keys = on', db);
      for (const table of tables) await run(`delete from ${table}`, db);
      for (const table of tables) await run(`insert into ${table} select * from morning_${table}`, db);
    });
    const phones = originals.map(({ disk }) => createPhone(world, disk.values));
    return { world, seller, offers, slots, reservations: [...reservations], phones };
  };
}
