import { STATUSES } from './statusTable';
import { takingsOf } from './takings';

test('every status and payment counts once, under its own kind', () => {
  // Each digit of a sum stands for one status: pending is the last, no-show the first.
  const sales = STATUSES.flatMap((status, index) => [
    { status, paymentState: 'on_pickup', totalRappen: 10 ** index },
    { status, paymentState: 'paid', totalRappen: 2 * 10 ** index },
  ]);

  expect(takingsOf(sales)).toEqual({
    paidOnline: { count: 4, rappen: 2222 },
    takenAtPickUp: { count: 1, rappen: 1000 },
    stillToCome: { count: 3, rappen: 111 },
    total: { count: 8, rappen: 3333 },
    noShows: { count: 2, rappen: 300_000 },
    paidNoShows: { count: 1, rappen: 200_000 },
  });
});
