export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, field: 14, button: 16, card: 18, hero: 22, sheet: 28, pill: 999 } as const;

export const size = {
  dot: 6,
  /** The least that a thumb can hit. */
  touch: 44,
  tile: 46,
  field: 50,
  button: 54,
  thumbnail: 64,
  illustration: 96,
  /** The widest that content gets on a tablet or laptop. */
  content: 640,
  /** Windows narrower than this get the tighter layouts. */
  narrow: 360,
} as const;

export const iconSize = { xs: 12, sm: 16, md: 20, lg: 24, xl: 36, xxl: 44 } as const;

export const opacity = { pressed: 0.8, disabled: 0.45 } as const;

export const motion = { pressedScale: 0.97, quickMs: 180, pulseMs: 800 } as const;
