import { pickLanguage } from './languages';

test.each([
  [['fr-CH', 'de-CH'], 'fr'],
  [['pt-PT', 'it_CH', 'en'], 'it'],
  [['gsw-CH', 'en'], 'de'],
  [['rm'], 'de'],
  [['sq-AL'], 'en'],
  [[], 'en'],
])('a device set to %j gets %s', (tags, expected) => {
  expect(pickLanguage(tags)).toBe(expected);
});
