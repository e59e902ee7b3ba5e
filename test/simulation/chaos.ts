import { failing, type Phone, working } from '../sync/phone';
import type { World } from '../sync/world';

const NOT_THE_ANSWER = [
  { status: 500, body: { code: 'internal_error', message: '' } },
  { status: 429, body: { code: 'too_many_attempts', message: '' } },
  { status: 502, body: '<h1>Bad gateway</h1>' },
  { status: 200, body: '<h1>Free Wi-Fi</h1>' },
];

/** Holds every write and request of the phones until the history gives it a turn and a fate. */
export function createChaos(world: World, phones: Phone[]) {
  const held = [];
  const withoutSignal = new Set<Phone>();
  let garbled = 0;
  let readsUntilFailure = Infinity;
  let calm = false;

  const turn = () => (calm ? 'fine' : new Promise((resolve) => held.push(resolve)));

  async function storage(operation, perform) {
    // Dying during a read changes nothing, so reads take no turn.
    if (operation.method === 'getAllKeys' || operation.method === 'multiGet') {
      return readsUntilFailure-- === 0 ? failing() : perform(operation);
    }
    const fate = await turn();
    if (fate === 'fails') return failing();
    // A browser writes a batch value by value.
    if (fate === 'halfDone' && operation.batch.length > 1) {
      perform({ batch: operation.batch.slice(0, 1) });
      await turn();
      return failing();
    }
    const result = perform(operation);
    if (fate === 'late') await turn();
    return result;
  }

  const networkOf = (phone: Phone) => async (request, send) => {
    const fate = await turn();
    if (fate === 'fails' || withoutSignal.has(phone)) return failing();
    if (fate === 'garbled') return NOT_THE_ANSWER[garbled++ % NOT_THE_ANSWER.length];
    if (fate === 'late') {
      // The phone gives up on a request that is still on its way.
      held.push(() => send(request));
      return failing();
    }
    const answer = await send(request);
    await turn();
    return fate === 'halfDone' ? failing() : answer;
  };

  for (const phone of phones) Object.assign(phone, { storage, network: networkOf(phone) });

  return {
    failReadAfter: (reads: number) => (readsUntilFailure = reads),
    toggleSignal: (phone: Phone) => withoutSignal.delete(phone) || withoutSignal.add(phone),

    async play(turns) {
      await world.settle();
      for (const { pick, fate } of turns) {
        if (held.length === 0) return;
        held.splice(pick % held.length, 1)[0](fate);
        await world.settle();
      }
    },

    async end() {
      calm = true;
      withoutSignal.clear();
      for (const phone of phones) Object.assign(phone, { storage: working, network: working });
      for (const release of held.splice(0)) release('fine');
      await world.settle();
    },
  };
}
