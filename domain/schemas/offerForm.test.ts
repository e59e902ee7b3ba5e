import cases from '@test/cases/typed-input.json';

import { formOf } from '../offerForm';
import { offerFormSchema } from './offerForm';

function read(part, base = null) {
  const form = { ...formOf(null), name: 'Zopf', price: '7.60', ...part };
  return offerFormSchema(base, form.unit).safeParse(form);
}

test.each(cases.priceRappen)('the form reads the price %j as %j', (price, expected) => {
  expect(read({ price }).data?.priceRappen ?? null).toBe(expected);
});

test.each(cases.stock)('the form reads the stock %j as %j', (stock, expected) => {
  const { data } = read({ stock });
  expect(data ? (data.stock ?? 'unlimited') : null).toBe(expected);
});

test('every wrong field is named at once', () => {
  const { error } = read({ name: ' K ', description: 'x'.repeat(1001), price: '', stock: '2.5' });
  expect(error.issues.flatMap(({ path }) => path)).toEqual(['name', 'description', 'price', 'stock']);
  expect([80, 81].map((length) => read({ name: 'x'.repeat(length) }).success)).toEqual([true, false]);
});

test('a weighed rest may stay, but not be typed anew or be sold by the piece', () => {
  const base = { stockThousandths: 11_650 };
  expect(read({ stock: '11.65', unit: 'kg' }, base).data).toMatchObject({ stock: undefined });
  expect(read({ stock: '11.5', unit: 'kg' }, base).error.issues[0].message).toBe('not_whole');
  expect(read({ stock: '11.65', unit: 'piece' }, base).error.issues[0].message).toBe('not_whole');
});

test('text pasted from a word processor means the same as typed text', () => {
  expect(read({ name: 'Alp\u001fkäse\tmild ', description: 'Raw milk 🧀\u000bAged\r\n' }).data).toMatchObject(
    {
      name: 'Alpkäse mild',
      description: 'Raw milk 🧀\nAged',
    },
  );
});
