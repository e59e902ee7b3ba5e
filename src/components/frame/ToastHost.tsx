import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyles } from '@/hooks/useTheme';
import { useToasts } from '@/stores/toasts';

import { Toast } from './Toast';

/** Floats toasts within the thumb's reach, above the tab bar, the action bar and the keyboard. */
export function ToastHost() {
  const styles = useStyles();
  const { shown, bars } = useToasts();
  const barsHeight = bars.reduce((sum, bar) => sum + bar.height, 0);
  const marginBottom = Math.max(useBottomInset(), barsHeight);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      <View role="status" style={[styles.toasts, { marginBottom }]}>
        {shown.map((toast) => (
          <Toast key={toast.id} {...toast} />
        ))}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ space, column }) => ({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toasts: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingBottom: space.xl,
    pointerEvents: 'box-none',
  },
}));
