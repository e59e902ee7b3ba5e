import cases from '@test/cases/typed-input.json';

import { matchesSearch, reservationSearchKey, searchWords } from './search';

const finds = (query, customerName) =>
  matchesSearch(reservationSearchKey({ code: 'K7MAEQ9X', customerName }), searchWords(query));

test.each([
  ...cases.searchFinds,
  ['rueegg', 'Urs Rüegg'],
  ['el', 'Manuel Roth'],
  ['elena', 'Ana-Elena Popa'],
  ['annemarie', 'Anne-Marie Favre'],
  ['anne-marie', 'Anne Marie Favre'],
  ['strasser', 'Jo Straßer'],
  ['müller, k.', 'Käthi Mu\u0308ller'],
  ['#k7ma-eq9x', 'Reto Caduff'],
])('%j finds %j', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test.each(['meier', 'müller hans', '%', '_'])('%j does not find Käthi Müller', (query) => {
  expect(finds(query, 'Käthi Müller')).toBe(false);
});
