import fc from 'fast-check';

import { byId } from '@/sync/cache/workingSet';
import { slotStateAt } from '@domain/slots';

import { addsUp, audit } from './auditor';
import { createChaos } from './chaos';
import { getBackIn, happen } from './events';
import { history } from './history';
import { prepareMorning } from './morning';
import { failing, keyOf } from '../sync/phone';
import { createWorld } from '../sync/world';

const HISTORIES = Number(process.env.SIMULATION_HISTORIES ?? 250);
const SEED = Number(process.env.SIMULATION_SEED ?? 1291);
/** One poll ends a sender's pause, and the next brings its actions to the other phone. */
const TWO_POLLS_MS = 20_000;

const totals = { histories: 0, actions: 0, refusals: 0, crashes: 0 };

function comparable({ seller, offers, slots, reservations }, now: number) {
  const asOfNow = (slot) => ({ ...slot, state: slotStateAt(slot, now) });
  return { seller, offers, slots: byId([...slots.values()].map(asOfNow)), reservations };
}

async function live(market, steps) {
  const { world, seller, phones } = market;
  const findings = new Set<string>();
  const auditors = phones.map((phone) => audit(phone, (finding) => findings.add(finding)));

  const firstAnswers = new Map();
  world.onAnswer = (request, answer) => {
    const key = keyOf(request);
    const tookEffect = key && answer.status === 200 && firstAnswers.get(key) !== JSON.stringify(answer.body);
    if (tookEffect) firstAnswers.set(key, JSON.stringify(answer.body));
    const known = auditors.filter((auditor) => auditor.onAnswer(request, answer, { tookEffect }));
    if (key && known.length === 0) findings.add('a request carried a key that is no action’s id');
  };

  try {
    const chaos = createChaos(world, phones);
    for (const phone of phones) await phone.restart();
    const scene = { ...market, chaos, undos: new Map() };
    for (const { event, phone, choice, turns } of steps) {
      await happen(event, { ...scene, choice, phone: phones[phone], auditor: auditors[phone] });
      await chaos.play(turns);
      for (const auditor of auditors) auditor.checkNothingLost();
    }

    // From here on, the sellers do nothing but sign in again where a phone asks for it.
    await chaos.end();
    await world.pass(TWO_POLLS_MS);
    for (let tries = 0; tries < 3 && phones.some((phone) => !phone.shop); tries++) {
      for (const phone of phones) getBackIn(phone, seller);
      await world.pass(TWO_POLLS_MS);
    }

    const onServer = {
      seller: await seller.api.get('/me'),
      offers: byId(await seller.offers()),
      slots: byId(await seller.slots()),
      reservations: byId(await seller.reservations()),
    };
    for (const auditor of auditors) auditor.checkNothingLost();
    expect([...findings]).toEqual([]);
    expect(addsUp(onServer)).toBe(true);

    for (const phone of phones) {
      expect(phone.status).toMatchObject({ waiting: [], offline: false, unreadable: [] });
      expect(phone.disk.actions()).toHaveLength(phone.status.refused.length);
      expect(comparable(phone.view, world.clock.now())).toEqual(onServer);
      phone.network = failing;
      await phone.restart();
      expect(comparable(phone.view, world.clock.now())).toEqual(onServer);
    }

    const entries = auditors.flatMap((auditor) => auditor.entries());
    const movesAccepted = entries.filter(({ action, accepted }) => accepted && action.kind === 'transition');
    const movesRecorded = [...onServer.reservations.values()].flatMap((reservation) => reservation.history);
    expect(movesRecorded.filter(({ by }) => by === 'seller')).toHaveLength(movesAccepted.length);

    totals.actions += entries.length;
    totals.refusals += entries.filter(({ refused }) => refused).length;
    totals.crashes += steps.filter(({ event }) => event === 'crash').length;
    if (++totals.histories % 250 === 0) process.stdout.write(`${JSON.stringify(totals)}\n`);
  } finally {
    for (const phone of phones) phone.switchOff();
  }
}

test(
  `two phones lose nothing and end up equal to the server, in ${HISTORIES} histories from seed ${SEED}`,
  async () => {
    const world = await createWorld();
    const newMorning = await prepareMorning(world);
    const property = fc.asyncProperty(history, async (steps) => live(await newMorning(), steps));
    await fc
      .assert(property, { numRuns: HISTORIES, seed: SEED, unbiased: true })
      .finally(() => world.db.destroy());

    // A simulation in which nothing happens would pass too.
    expect(Math.min(...Object.values(totals))).toBeGreaterThan(HISTORIES / 2);
  },
  Math.max(HISTORIES, 250) * 2000,
);
