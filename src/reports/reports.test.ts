import { createInstance } from 'i18next';
import Papa from 'papaparse';

import { createFormats } from '@/i18n/formats';
import { catalogues } from '@locales/catalogues';

import { packingListHtml } from './packingList';
import { takingsCsv } from './takingsCsv';

function wordingIn(language) {
  const i18n = createInstance();
  i18n.init({ lng: language, resources: { [language]: { translation: catalogues[language] } } });
  return { t: i18n.t, format: createFormats(language, i18n.t), language };
}

const slot = {
  startsAt: '2027-03-12T23:30:00.000Z',
  endsAt: '2027-03-13T01:00:00.000Z',
  locationLabel: 'Bern',
  note: '',
};
const sale = (rest = {}) => ({
  code: 'K7M2Q9XD',
  customerName: 'Käthi Müller',
  customerPhone: '+41791234567',
  items: [{ offerId: 'cheese', nameSnapshot: 'Alpkäse', unit: 'kg', quantity: 0.35 }],
  totalRappen: 125_000,
  paymentState: 'on_pickup',
  status: 'collected',
  ...rest,
});
const cellsOf = (rest) =>
  Papa.parse(takingsCsv({ slot, reservations: [sale(rest)] }, wordingIn('en')), {
    header: true,
    delimiter: ';',
  }).data[0];

test('the takings are written for Swiss Excel, in the app’s language and without cancelled reservations', () => {
  const csv = takingsCsv({ slot, reservations: [sale(), sale({ status: 'cancelled' })] }, wordingIn('fr'));
  expect(csv.split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFDate;Code;Client;Téléphone;/),
    '13.03.2027;K7M2Q9XD;Käthi Müller;079 123 45 67;0.35 kg Alpkäse;retirée;à payer au retrait;;1250.00;;',
    'Total;;;;;;;0.00;1250.00;0.00;0.00',
  ]);
});

test.each(['=1+1', ' =1+1', '+1', '-1', '@SUM(A1)', '=1\n+1', '1.2', '3/4'])(
  'a customer named %j stays text in Excel',
  (customerName) => {
    expect(cellsOf({ customerName }).Customer).toBe(`'${customerName}`);
  },
);

test.each(['23456789', '2345E678', '2MAR2345'])('the code %s stays text in Excel', (code) => {
  expect(cellsOf({ code }).Code).toBe(`'${code}`);
});

test('phone numbers stay text, and harmless text is left as it is', () => {
  expect(cellsOf({ customerPhone: '+491712345678' }).Phone).toBe("'+49 171 2345678");
  expect(cellsOf({ customerPhone: '0791' }).Phone).toBe("'0791");
  expect(cellsOf({ code: '7KM2Q9XD', customerName: 'Rey; "Fred" <b>' })).toMatchObject({
    Code: '7KM2Q9XD',
    Customer: 'Rey; "Fred" <b>',
  });
});

test('nothing that a person typed becomes markup in the packing list', () => {
  const items = [{ offerId: 'loaf', nameSnapshot: '<b>', unit: 'piece', quantity: 1 }];
  const html = packingListHtml(
    {
      slot: { ...slot, locationLabel: '<b>', note: '<b>' },
      reservations: [sale({ status: 'pending', customerName: '<b>', customerPhone: '<b>', items })],
    },
    wordingIn('en'),
  );
  expect(html).not.toContain('<b>');
  expect(html.match(/&lt;b&gt;/g)).toHaveLength(6);
});

test('the packing list ticks ready bags and leaves out customers who are no longer due', () => {
  const reservations = ['confirmed', 'ready', 'collected', 'cancelled'].map((status) =>
    sale({ status, customerName: `Frau ${status}` }),
  );
  const html = packingListHtml({ slot, reservations }, wordingIn('de'));
  expect(html.match(/Frau \w+|✓/g)).toEqual(['Frau confirmed', '✓', 'Frau ready']);
  expect(html).toContain('<h1>Packliste</h1>');
  expect(html).toContain('<strong>0.35 kg</strong>');
});
