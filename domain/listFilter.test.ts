import { readListFilter } from './listFilter';

test('a link’s filter is taken as it is', () => {
  const filter = { status: 'no_show', date: '2028-02-29', q: 'Käthi ' };
  expect(readListFilter(filter)).toEqual(filter);
});

test.each(['', 'today', '2027-02-29', '2027-13-01', '13.03.2027', '2027-03-13T09:00', '0001-01-01'])(
  'the date "%s" is ignored',
  (date) => expect(readListFilter({ status: 'ready', date })).toEqual({ status: 'ready', q: '' }),
);

test('an unknown status and a repeated search are ignored', () => {
  expect(readListFilter({ status: 'lost', q: ['a', 'b'] })).toEqual({ q: '' });
});
