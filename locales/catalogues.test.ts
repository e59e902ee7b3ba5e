import { LANGUAGES } from '@domain/languages';

import { catalogues } from './catalogues';

const flatten = (node, path) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));

const textsOf = (language) => flatten(catalogues[language], []);
const matching = (language, pattern) => textsOf(language).filter(([, text]) => pattern.test(text));

/** A singular may spell its count out in one language and not in another. */
function placeholdersOf(language) {
  return Object.fromEntries(
    textsOf(language).map(([key, text]) => {
      const names = new Set(text.match(/{{.*?}}/g));
      if (key.endsWith('_one')) names.delete('{{count}}');
      return [key, names];
    }),
  );
}

test.each(['de', 'fr', 'it'])('%s has the keys and placeholders of English', (language) => {
  expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
});

test.each(LANGUAGES)('%s has no empty text and no typewriter apostrophe', (language) => {
  expect(matching(language, /^$|'/)).toEqual([]);
});

test('Swiss German has no ß', () => {
  expect(matching('de', /ß/)).toEqual([]);
});

test('French never breaks a line before ? ! : or ;', () => {
  expect(matching('fr', / [?!:;]/)).toEqual([]);
});
