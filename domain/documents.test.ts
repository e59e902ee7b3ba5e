import { documentFileName, documentYears, formatPeriod, groupByPeriod } from './documents';

const documentFor = (periodStart, periodEnd, type = 'statement') => ({
  type,
  periodStart,
  periodEnd,
  amountRappen: 2280,
  issuedAt: '2027-03-02T08:00:00.000Z',
});

test.each([
  ['2028-02-01', '2028-02-29', '01.–29.02.', '2028-02'],
  ['2028-02-01', '2028-02-28', '01.–28.02.', '2028-02-01_2028-02-28'],
  ['2027-02-19', '2027-02-19', '19.02.', '2027-02-19_2027-02-19'],
  ['2027-01-01', '2027-03-31', '01.01.–31.03.', '2027-01-01_2027-03-31'],
  ['2026-12-28', '2027-01-03', '28.12.2026–03.01.2027', '2026-12-28_2027-01-03'],
])('%s to %s reads %s, and is filed under %s', (start, end, shown, filed) => {
  const document = documentFor(start, end);
  expect(formatPeriod(document)).toBe(shown);
  expect(documentFileName(document, { type: 'Note de crédit', shop: '../Chäs & Brot 🧀' })).toBe(
    `${filed}_Note-de-credit_Chas-Brot_CHF22.80.pdf`,
  );
});

test('a year lists its latest period first, and a period across New Year is in both years', () => {
  const newYear = documentFor('2026-12-28', '2027-01-03');
  const creditNote = documentFor('2027-02-01', '2027-02-28', 'credit_note');
  const february = documentFor('2027-02-01', '2027-02-28');
  const all = [newYear, creditNote, february];
  const listed = (year) => groupByPeriod(all, year).map(({ documents }) => documents);

  expect(documentYears(all)).toEqual(['2027', '2026']);
  expect(listed('2027')).toEqual([[february, creditNote], [newYear]]);
  expect(listed('2026')).toEqual([[newYear]]);
});
