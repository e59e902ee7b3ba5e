import { copyDatabase } from '@server/db/copyDatabase';

import { marketForFile } from '../sync/market';
import { createWorld } from '../sync/world';

const openStall = marketForFile();

test('a phone that was ahead of a restored backup comes to equal it by itself', async () => {
  const { world, seller, phone, first, shown, reservations } = await openStall();
  const restored = await createWorld();
  await copyDatabase(world.db, restored.db);

  await seller.move(first, 'ready');
  const lost = await seller.reserve();
  await phone.shop.refresh();
  expect([shown(first), shown(lost)]).toEqual(['ready', 'pending']);

  phone.network = (request) => restored.serve(request);
  await world.pass(10_000);
  await restored.settle();
  expect(phone.view.reservations).toEqual(new Map(reservations.map((saved) => [saved.id, saved])));
  await restored.db.destroy();
});
