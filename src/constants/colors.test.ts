import { readFileSync } from 'node:fs';

import { themes } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsOf = (texts, grounds) => texts.flatMap((text) => grounds.map((ground) => [text, ground]));
const below = (least, pairs) => pairs.filter((pair) => !(contrast(pair) >= least));

test('contrast is measured as WCAG does', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(contrast(['#777777', '#FFFFFF'])).toBeCloseTo(4.48);
});

describe.each(Object.values(themes))('the $scheme scheme', ({ colors, tones, foreground }) => {
  const pages = [colors.background, colors.card];

  test('gives every text 4.5:1 against its ground', () => {
    const { onBrand, onDark, ink, ...onPages } = foreground;
    const darkGrounds = Object.entries(colors)
      .filter(([name]) => /^(hero|scan|navy|ink)/.test(name))
      .map(([, color]) => color);

    const pairs = [
      ...pairsOf(Object.values(onPages), pages),
      ...pairsOf([onDark, ink], darkGrounds),
      ...Object.values(tones).map(({ text, ground }) => [text, ground]),
      [onBrand, colors.brand],
      [colors.text, colors.brandTint],
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('gives the outlines of fields and toggles 3:1', () => {
    expect(below(3, pairsOf([colors.outline, colors.brand], pages))).toEqual([]);
  });

  test('is painted by the web page before any script runs', () => {
    const page = readFileSync('public/index.html', 'utf8');
    expect(page).toContain(`--background: ${colors.background.toLowerCase()}`);
    expect(page).toContain(`--text: ${colors.text.toLowerCase()}`);
  });
});
