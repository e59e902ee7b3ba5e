import { darkColors, darkTones, lightColors, lightTones, type Colors, type Tones } from './colors';
import { iconSize, motion, opacity, radius, size, space } from './spacing';
import { typography } from './typography';

const shadow = {
  card: { boxShadow: '0 2px 8px rgba(10, 25, 47, 0.06)' },
  hero: { boxShadow: '0 6px 16px rgba(11, 116, 104, 0.26)' },
  floating: { boxShadow: '0 8px 24px rgba(2, 12, 27, 0.28)' },
} as const;

/** Centres content and keeps it at a readable width. */
const column = { width: '100%', maxWidth: size.content, alignSelf: 'center' } as const;

function buildTheme(scheme: 'light' | 'dark', colors: Colors, tones: Tones) {
  /** What text and icons may be coloured with. */
  const foreground = {
    default: colors.text,
    muted: colors.muted,
    onBrand: colors.onBrand,
    onDark: colors.onDark,
    brand: tones.brand.text,
    warning: tones.warning.text,
    info: tones.info.text,
    success: tones.success.text,
    neutral: tones.neutral.text,
    danger: tones.danger.text,
    missed: tones.missed.text,
    ink: tones.ink.text,
  };
  const measures = { space, radius, size, iconSize, column };
  return { scheme, colors, tones, foreground, typography, shadow, opacity, motion, ...measures };
}

export const themes = {
  light: buildTheme('light', lightColors, lightTones),
  dark: buildTheme('dark', darkColors, darkTones),
};

export type Theme = ReturnType<typeof buildTheme>;
export type TextTone = keyof Theme['foreground'];
