import { availabilityOf, returnToStock, takeFromStock } from './stock';

const cheese = { unit: 'kg', stockThousandths: 12_000 };

test('weighed goods leave an exact rest, and a whole stock that rounds up', () => {
  expect(takeFromStock(cheese, 0.35)).toEqual({ stock: 12, stockThousandths: 11_650 });
  expect(takeFromStock(cheese, 12)).toEqual({ stock: 0, stockThousandths: 0 });
  expect(takeFromStock(cheese, 12.001)).toBeNull();
});

test('goods return only to a counted stock of the same unit, and never past the limit', () => {
  expect(returnToStock(cheese, { unit: 'kg', quantity: 0.35 }).stockThousandths).toBe(12_350);
  expect(returnToStock(cheese, { unit: 'piece', quantity: 2 }).stock).toBe(12);
  expect(returnToStock(cheese, { unit: 'kg', quantity: 9999 }).stock).toBe(9999);
  expect(returnToStock({ ...cheese, stockThousandths: null }, { unit: 'kg', quantity: 1 }).stock).toBeNull();
});

test('only an active offer is sold out', () => {
  expect(availabilityOf({ status: 'active', stock: 0 })).toBe('sold_out');
  expect(availabilityOf({ status: 'active', stock: null })).toBe('active');
  expect(availabilityOf({ status: 'paused', stock: 0 })).toBe('paused');
});
