import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/hooks/useTheme';

export interface PageProps {
  /** Names the browser's tab. */
  title: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bare ground of a route, which ends where the keyboard begins. Most routes use `Screen`. */
export function Page({ style, children }: PageProps) {
  const styles = useStyles();
  // Android draws edge to edge and no longer resizes the window, so it needs the padding as iOS does.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.background } }));
