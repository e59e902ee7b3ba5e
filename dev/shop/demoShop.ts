import type { Clock } from '../clock';
import { issueDocuments } from './documents';
import { demoSellers } from './logins';
import { listProducts, takeStock } from './offers';
import { fillSlots } from './reservations';
import { planSlots } from './slots';
import type { Marketplace } from '../marketplace/marketplace';

/** Plays the demo sellers' past through the real routes, up to the clock's present. */
export async function loadDemoShop({ marketplace, clock }: { marketplace: Marketplace; clock: Clock }) {
  const now = clock.now();
  const shop = await marketplace.addSeller(demoSellers.busy);
  const products = await listProducts(shop, clock);
  const plans = await planSlots(shop, now);
  await fillSlots(shop, clock, plans, products);
  await takeStock(shop, products);
  await issueDocuments(shop, now);

  const neighbour = await marketplace.addSeller(demoSellers.neighbour);
  const offer = await neighbour.addOffer({ name: 'Tomme de chèvre', priceRappen: 890, category: 'dairy' });
  await neighbour.reserve({ offer, customerName: 'Margaux Perroud', status: 'ready' });

  await marketplace.addSeller(demoSellers.empty);
  await (await marketplace.addSeller(demoSellers.locked)).setLocked(true);

  return { shop, nextSlot: plans[0].slot };
}
