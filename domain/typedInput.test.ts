import cases from '@test/cases/typed-input.json';

import { readReservationCode } from './reservationCode';
import { readPrice, readStock, readTime } from './typedInput';

const meaning = (reading) => (reading.ok ? (reading.value ?? 'unlimited') : null);

test.each([
  ...cases.priceRappen,
  ['4.--', 400],
  ['4-', 400],
  ['4.', 400],
  ['Fr.4.50', 450],
  ['4 fr. 50', 450],
  ['80 Rp.', 80],
  ['1.250,50', 125050],
  ['1,250.50', 125050],
  ['1\u202f250.00\u00a0CHF', 125000],
  ['1.250.50', null],
  ['4 50', null],
  ['-.-', null],
])('the price %j is %j', (typed, expected) => {
  expect(meaning(readPrice(typed))).toBe(expected);
});

test.each([...cases.stock, ['12.0', 12], ['1.000', null]])('the stock %j is %j', (typed, expected) => {
  expect(meaning(readStock(typed))).toBe(expected);
});

test.each([...cases.time, ['9.30 Uhr', '09:30'], ['0030', '00:30'], ['9.5', null]])(
  'the time %j is %j',
  (typed, expected) => {
    expect(meaning(readTime(typed))).toBe(expected);
  },
);

test.each(cases.reservationCode)('the code %j is %j', (typed, expected) => {
  expect(readReservationCode(typed)).toBe(expected);
});

test('a refusal names its cause', () => {
  expect(['', '-4', '1,250', 'vier', '100001'].map((typed) => readPrice(typed).problem)).toEqual([
    'empty',
    'too_small',
    'too_many_decimals',
    'not_a_number',
    'too_large',
  ]);
  expect(['-1', '2.5', '10000'].map((typed) => readStock(typed).problem)).toEqual([
    'too_small',
    'not_whole',
    'too_large',
  ]);
  expect(['25:00', 'noon'].map((typed) => readTime(typed).problem)).toEqual(['no_such_time', 'not_a_time']);
});
