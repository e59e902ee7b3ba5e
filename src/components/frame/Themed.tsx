import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themes } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

/** Gives the kit, the navigators and the status bar the scheme that the system asks for. */
export function Themed({ children }: { children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  const theme = dark ? themes.dark : themes.light;
  const { brand, background, card, text, divider, danger } = theme.colors;
  const colors = { primary: brand, background, card, text, border: divider, notification: danger };
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <ThemeProvider value={{ ...DefaultTheme, dark, colors }}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
