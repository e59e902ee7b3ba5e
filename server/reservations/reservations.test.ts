import times from 'lodash/times';

import { toIso } from '@domain/zurichTime';
import typedInput from '@test/cases/typed-input.json';
import { outcome } from '@test/server/client';
import { serverForFile, START } from '@test/server/testServer';
import { MINUTE } from '@test/server/testShop';

const server = serverForFile();
let shop, slot, offer;
beforeEach(async () => {
  shop = await server.openShop();
  slot = await shop.addSlot({ startsAt: toIso(START), endsAt: toIso(START + MINUTE) });
  offer = await shop.addOffer();
});

const names = async (query) => (await shop.list(`/reservations?${query}`)).map((found) => found.customerName);
const search = (typed) => names(`q=${encodeURIComponent(typed)}`);
const scan = async (scanned) => (await shop.phone.post('/scan', scanned)).body;

describe('the list', () => {
  test('follows the slots’ starts, and filters by status, day, range and slot', async () => {
    const [saturday, sunday] = [await shop.addSlot(), await shop.addSlot()];
    await shop.addReservation(sunday, offer, { customerName: 'Sunday' });
    await shop.addReservation(slot, offer, { customerName: 'Friday' });
    await shop.addReservation(saturday, offer, { customerName: 'Saturday', through: ['confirmed'] });

    expect(await names('status=&date=&q=&cursor=&limit=')).toEqual(['Friday', 'Saturday', 'Sunday']);
    expect(await names('status=pending&order=desc')).toEqual(['Sunday', 'Friday']);
    expect(await names('date=2027-03-06')).toEqual(['Saturday']);
    expect(await names('from=2027-03-06&to=2027-03-07')).toEqual(['Saturday', 'Sunday']);
    expect(await names(`slotId=${sunday.id}`)).toEqual(['Sunday']);

    await shop.phone.put(`/slots/${slot.id}`, {
      startsAt: '2027-03-09T08:00:00Z',
      endsAt: '2027-03-09T09:00:00Z',
    });
    expect([await names('date=2027-03-05'), await names('date=2027-03-09')]).toEqual([[], ['Friday']]);
  });

  test.each(['asc', 'desc'])(
    'pages in %s order without gaps or repeats while customers reserve',
    async (order) => {
      await Promise.all(times(9, () => shop.addReservation(slot, offer)));
      const whole = await shop.list(`/reservations?order=${order}`);

      const paged = [];
      for (let cursor = ''; cursor !== null;) {
        const { body } = await shop.phone.get(`/reservations?order=${order}&limit=3&cursor=${cursor}`);
        paged.push(...body.items);
        cursor = body.next;
        await shop.addReservation(slot, offer, { customerName: 'Latecomer' });
      }
      expect(paged.filter(({ customerName }) => customerName !== 'Latecomer')).toEqual(whole);
    },
  );

  test.each(['limit=1001', 'cursor=nonsense', 'date=2027-02-30', 'status=lost'])(
    'refuses %s by name',
    async (query) => {
      const { status, body } = await shop.phone.get(`/reservations?${query}`);
      expect([status, Object.keys(body.fields)]).toEqual([422, [query.split('=')[0]]]);
    },
  );
});

describe('search', () => {
  test.each(typedInput.searchFinds)('%s finds %s', async (typed, customerName) => {
    await shop.addReservation(slot, offer, { customerName });
    await shop.addReservation(slot, offer, { customerName: 'Reto Caduff' });
    expect(await search(typed)).toEqual([customerName]);
  });

  test('finds a code as a seller types it', async () => {
    const { code, customerName } = await shop.addReservation(slot, offer);
    expect(await search(`#${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase())).toEqual([customerName]);
  });

  test('applies the status filter to a search by complete code', async () => {
    const { code } = await shop.addReservation(slot, offer);
    expect(await names(`q=${code}&status=ready`)).toEqual([]);
  });

  test('returns no result for the complete code of another seller’s reservation', async () => {
    const { code } = await shop.addReservation(slot, offer);
    const otherShop = await server.openShop();
    expect(await otherShop.list(`/reservations?q=${code}`)).toEqual([]);
  });

  test('finds a name that is as long as a code', async () => {
    await shop.addReservation(slot, offer, { customerName: 'Vreni Hartmann' });
    expect(await search('Hartmann')).toEqual(['Vreni Hartmann']);
  });

  test.each(['%', '_', '!', '\\', 'ﷺ'])('takes %s as text', async (sign) => {
    await shop.addReservation(slot, offer);
    await shop.addReservation(slot, offer, { customerName: sign.repeat(120) });
    expect(await search(sign)).toEqual([sign.repeat(120)]);
  });
});

describe('a scan', () => {
  test.each([
    ['not_confirmed', []],
    ['valid', ['confirmed']],
    ['valid', ['confirmed', 'ready']],
    ['already_collected', ['confirmed', 'collected']],
    ['cancelled', ['cancelled']],
    ['no_show', ['confirmed', 'ready', 'no_show']],
  ])('says %s after %j, by token or typed code, and changes nothing', async (verdict, steps) => {
    let reservation = await shop.addReservation(slot, offer);
    server.clock.time += MINUTE;
    for (const to of steps) reservation = (await shop.move(reservation, to)).body;
    const before = await shop.revision();

    expect(await scan({ token: reservation.qrToken })).toEqual({ verdict, reservation });
    expect(await scan({ code: ` #${reservation.code.toLowerCase()}` })).toEqual({ verdict, reservation });
    expect(await shop.revision()).toBe(before);
  });

  test.each([
    { token: 'https://example.ch/poster' },
    { token: '0'.repeat(32) },
    { token: '\u0000' },
    { code: 'K7M2' },
  ])('of %j is an unknown code', async (scanned) =>
    expect(await scan(scanned)).toEqual({ verdict: 'unknown_code', reservation: null }),
  );

  test('of nothing is refused', async () => {
    expect(outcome(await shop.phone.post('/scan', {}))).toBe('422 invalid_input');
  });
});
