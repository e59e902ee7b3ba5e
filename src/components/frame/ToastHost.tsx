import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyles } from '@/hooks/useTheme';
import { useToasts } from '@/stores/toasts';

import { Toast } from './Toast';

/** Floats toasts within the thumb's reach, above the tab bar, the action bar and the keyboard. */
export function ToastHost() {
  const styles = useStyles();
  const { shown, bars } = useToasts();
  const barsHeight = bars.reduce((sum, bar) => sum + bar.height, 0);
  const clearance = Math.max(useBottomInset(), barsHeight);
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View role="status" style={[styles.toasts, { marginTop: top }]}>
        {shown.map((toast) => (
          <Toast key={toast.id} {...toast} />
        ))}
      </View>
      <View style={[styles.clearance, { height: clearance }]} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ space, column }) => ({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // Gives way where large text would push a toast off the screen.
  clearance: { flexShrink: 1, pointerEvents: 'none' },
  toasts: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingBottom: space.xl,
    pointerEvents: 'box-none',
  },
}));
