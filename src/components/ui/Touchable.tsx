import { useState, type ReactNode, type Ref } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { motion, opacity } from '@/constants/spacing';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a button that dims and springs under the thumb. */
export function Touchable({ style, onPressIn, onPressOut, ...rest }: TouchableProps) {
  const reducedMotion = useReducedMotion();
  const [pressed, setPressed] = useState(false);
  const [scale] = useState(() => new Animated.Value(1));

  const press = (down: boolean) => {
    setPressed(down);
    const toValue = down && !reducedMotion ? motion.pressedScale : 1;
    Animated.spring(scale, { toValue, speed: 40, bounciness: 8, useNativeDriver: true }).start();
  };

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      onPressIn={(event) => {
        press(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        press(false);
        onPressOut?.(event);
      }}
      style={[style, pressed && { opacity: opacity.pressed }, { transform: [{ scale }] }]}
    />
  );
}
