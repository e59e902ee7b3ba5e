import { createPhone, type Phone, working } from './phone';
import { createWorld, type World } from './world';

/** Longer than the longest pause between two attempts. */
export const A_WHILE = 31_000;

/** One server for a file. Each call of the result opens a new seller's stall, with a signed-in phone. */
export function marketForFile() {
  let world: World;
  const phones: Phone[] = [];
  beforeAll(async () => void (world = await createWorld()));
  afterEach(() => phones.splice(0).forEach((phone) => phone.switchOff()));
  afterAll(() => world.db.destroy());

  return async ({ count = 3, status = 'confirmed' } = {}) => {
    const seller = await world.marketplace.addSeller();
    const offer = await seller.addOffer({ stock: 5 + 2 * count });
    const slot = await seller.addSlot();
    const reservations = await seller.reserveMany(count, { status, quantity: 2 });
    const phone = createPhone(world);
    phones.push(phone);
    await phone.restart();
    await phone.signIn(seller);

    return {
      world,
      seller,
      offer,
      slot,
      reservations,
      first: reservations[0],
      phone,
      shown: ({ id }) => phone.view.reservations.get(id).status,
      held: async (reservation) => (await seller.reservation(reservation)).status,
      reconnect() {
        phone.network = working;
        return world.pass(A_WHILE);
      },
    };
  };
}

/** Something to await that goes on only when the test says so. */
export function gate() {
  let open: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}
