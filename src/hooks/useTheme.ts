import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { themes, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(themes.light);

/** Every token, in the scheme that the system asks for. */
export const useTheme = () => use(ThemeContext);

/** Returns a hook for styles that are built from the theme, once for each scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create<Styles>(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
