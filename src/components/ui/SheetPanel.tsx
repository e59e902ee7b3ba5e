import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, space } from '@/constants/spacing';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createStyles } from '@/hooks/useTheme';

import type { SheetProps } from './Sheet';
import { SheetFailure } from './SheetFailure';
import { SheetHeader, SheetHeaderContext } from './SheetHeader';
import { TapShield } from './TapShield';

const SLIDE = { duration: motion.quickMs };

/** The modal makes it a dialog: it keeps the focus inside, and reports Escape and Android's back button. */
export function SheetPanel({ title, onClose, children }: Omit<SheetProps, 'open'>) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomInset();
  const sheet = useRef<BottomSheet>(null);
  const hasOpened = useRef(false);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));

  // The bottom sheet ignores `close` until it has measured itself.
  const dismiss = () => (hasOpened.current ? sheet.current?.close() : onClose());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView style={styles.fill}>
        {/* Takes the first focus: a browser would scroll to a control that is still sliding in. */}
        <View tabIndex={-1} onAccessibilityEscape={dismiss} style={styles.fill}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
            <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={styles.fill} />
          </Animated.View>
          {/* The keyboard shrinks the room that the sheet stands in, so any text field works inside it. */}
          <KeyboardAvoidingView behavior="padding" style={styles.room}>
            <View style={[styles.room, { marginTop: top + space.xl }]}>
              <SheetHeaderContext value={{ title, dismiss }}>
                <BottomSheet
                  ref={sheet}
                  accessible={false}
                  accessibilityRole="none"
                  accessibilityLabel={null}
                  enablePanDownToClose
                  enableOverDrag={false}
                  // Leaves no spare room below the sheet, which a browser would scroll into view.
                  overDragResistanceFactor={0}
                  enableContentPanningGesture={false}
                  animationConfigs={SLIDE}
                  animatedIndex={index}
                  handleComponent={SheetHeader}
                  backgroundComponent={null}
                  style={styles.sheet}
                  onChange={() => {
                    hasOpened.current = true;
                  }}
                  onClose={onClose}
                >
                  <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <View style={[styles.content, { paddingBottom: bottom + space.edge }]}>
                      {children}
                      <SheetFailure />
                    </View>
                  </BottomSheetScrollView>
                </BottomSheet>
              </SheetHeaderContext>
            </View>
          </KeyboardAvoidingView>
        </View>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radius, column }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  room: { ...column, flex: 1, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  content: { gap: space.md, paddingHorizontal: space.edge, paddingTop: space.xs },
}));
