/** Grounds that are dark in both schemes. Text on them is `onDark`. */
const fixed = {
  onDark: '#FFFFFF',
  /** Tracks and round buttons on the hero and over the camera. */
  onDarkFaint: 'rgba(255, 255, 255, 0.26)',
  heroStart: '#0A6B66',
  heroEnd: '#15803D',
  navy: '#0A192F',
  scanner: '#10161D',
  scanValid: '#15803D',
  scanRefused: '#B91C1C',
  scanWarning: '#92400E',
  scanNeutral: '#334155',
  scrim: 'rgba(2, 12, 27, 0.6)',
};

export const lightColors = {
  ...fixed,
  background: '#F8F9FA',
  card: '#FFFFFF',
  text: '#0A192F',
  muted: '#55606E',
  divider: '#E3E7EB',
  outline: '#84909E',
  brand: '#0B7468',
  onBrand: '#FFFFFF',
  brandTint: '#DDF5EC',
  danger: '#B91C1C',
  /** The navy of banners, toasts and the Scan button. Text on it is `onDark`. */
  ink: '#0A192F',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fixed,
  background: '#020C1B',
  card: '#0D1E36',
  text: '#E8F4F8',
  muted: '#9AA7C0',
  divider: '#1D3050',
  outline: '#8793A1',
  brand: '#3DDC97',
  onBrand: '#04231A',
  brandTint: '#0C3330',
  danger: '#FCA5A5',
  ink: '#24406B',
};

/** A text colour with its ground, for badges, tiles and callouts. */
export const lightTones = {
  brand: { text: lightColors.brand, ground: lightColors.brandTint },
  /** Pending, pay on pick-up. */
  warning: { text: '#92400E', ground: '#FEF3C7' },
  /** Confirmed. */
  info: { text: '#1D4ED8', ground: '#DBEAFE' },
  /** Ready, open, active. */
  success: { text: '#166534', ground: '#DCFCE7' },
  /** Collected, closed, paused. */
  neutral: { text: '#334155', ground: '#E2E8F0' },
  /** Cancelled, sold out, errors. */
  danger: { text: lightColors.danger, ground: '#FEE2E2' },
  /** No-show. */
  missed: { text: '#6B21A8', ground: '#F3E8FF' },
  ink: { text: fixed.onDark, ground: lightColors.ink },
};

export type Tones = typeof lightTones;
export type Tone = keyof Tones;

export const darkTones: Tones = {
  brand: { text: darkColors.brand, ground: darkColors.brandTint },
  warning: { text: '#FCD34D', ground: '#3A2A08' },
  info: { text: '#93C5FD', ground: '#12294F' },
  success: { text: '#86EFAC', ground: '#0C3320' },
  neutral: { text: '#CBD5E1', ground: '#1E2D45' },
  danger: { text: darkColors.danger, ground: '#43161B' },
  missed: { text: '#D8B4FE', ground: '#2E1A4A' },
  ink: { text: fixed.onDark, ground: darkColors.ink },
};
