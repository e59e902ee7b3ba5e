export const fonts = {
  titleBold: 'Outfit_700Bold',
  title: 'Outfit_600SemiBold',
  text: 'PlusJakartaSans_500Medium',
  textBold: 'PlusJakartaSans_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.titleBold, fontSize: 44, lineHeight: 52, letterSpacing: -0.8 },
  title: { fontFamily: fonts.titleBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.titleBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.1 },
  subheading: { fontFamily: fonts.title, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.textBold, fontSize: 16, lineHeight: 20 },
  // Safari zooms in on a field whose text is smaller than 16.
  input: { fontFamily: fonts.text, fontSize: 16 },
  body: { fontFamily: fonts.text, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.textBold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.textBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.text, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.textBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.textBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.textBold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  narrowTab: { fontFamily: fonts.textBold, fontSize: 10, lineHeight: 14, letterSpacing: -0.2 },
} as const;

export type TextVariant = keyof typeof typography;

/** How far text may grow inside a shape that cannot: a tab, an avatar, a calendar day. */
export const TIGHT_TEXT_SCALE = 1.2;
