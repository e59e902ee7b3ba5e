import fc from 'fast-check';

import totals from '@test/cases/totals.json';

import { formatChf, roundingRappen, subtotalRappen, totalRappen } from './money';

test.each(totals)('a total of $totalRappen rappen', ({ items, totalRappen: expected }) => {
  expect(totalRappen(items)).toBe(expected);
});

test('half a coin goes up, where floats would go down', () => {
  expect(totalRappen([{ unitPriceRappen: 325, quantity: 0.7 }])).toBe(230);
});

test('totals agree with exact arithmetic up to the largest order', () => {
  const line = fc.tuple(fc.integer({ min: 1, max: 10_000_000 }), fc.integer({ min: 1, max: 9_999_000 }));
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 50 }), (lines) => {
      const exact = lines.reduce(
        (sum, [price, thousandths]) => sum + BigInt(price) * BigInt(thousandths),
        0n,
      );
      const items = lines.map(([unitPriceRappen, thousandths]) => ({
        unitPriceRappen,
        quantity: thousandths / 1000,
      }));
      expect(totalRappen(items)).toBe(Number(((exact + 2500n) / 5000n) * 5n));
    }),
    { seed: 1 },
  );
});

test('the rounding line closes the gap between subtotals and total', () => {
  const items = [
    { unitPriceRappen: 3250, quantity: 0.35 },
    { unitPriceRappen: 760, quantity: 2 },
  ];
  expect(items.map(subtotalRappen)).toEqual([1138, 1520]);
  expect(roundingRappen(items)).toBe(2);
});

test.each([
  [125000, 'de', 'CHF 1’250.00'],
  [125000, 'fr', '1 250.00 CHF'],
  [5, 'it', 'CHF 0.05'],
  [-2, 'en', 'CHF -0.02'],
  [-12345678900, 'en', 'CHF -123’456’789.00'],
])('%i rappen in %s reads %s', (rappen, language, expected) => {
  expect(formatChf(rappen, language)).toBe(expected.replaceAll(' ', '\u00a0'));
});
