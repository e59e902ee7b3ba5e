import { packingTotals } from './packing';

const cheese = { offerId: 'cheese', nameSnapshot: 'Alp cheese', unit: 'kg' };
const order = (status, quantity, rest = {}) => ({ status, items: [{ ...cheese, quantity, ...rest }] });

test('weights add up exactly, over pending and confirmed reservations alone', () => {
  const done = ['ready', 'collected', 'cancelled', 'no_show'].map((status) => order(status, 5));
  expect(packingTotals([order('pending', 0.1), order('confirmed', 0.2), ...done], 'en')).toMatchObject([
    { ...cheese, quantity: 0.3, pendingQuantity: 0.1 },
  ]);
});

test('kilos and pieces of one offer are never added together', () => {
  expect(packingTotals([order('pending', 0.5), order('pending', 2, { unit: 'piece' })], 'en')).toMatchObject([
    { quantity: 0.5, unit: 'kg' },
    { quantity: 2, unit: 'piece' },
  ]);
});
