import { StyleSheet, View } from 'react-native';

import { useTapGuard } from '@/stores/tapGuard';

/** Catches the second half of a double tap, which would hit the next step, another row or Undo. */
export function TapShield() {
  return useTapGuard() ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
