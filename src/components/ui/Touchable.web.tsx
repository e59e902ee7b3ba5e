import type { KeyboardEvent } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { motion, opacity } from '@/constants/spacing';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { TouchableProps } from './Touchable';

/** react-native-web lets Space press only buttons. Switches, checkboxes, radios and tabs need it too. */
const spaceKey = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** Here the spring is a CSS transition, which costs a list row nothing until it is pressed. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps) {
  const reducedMotion = useReducedMotion();
  return (
    <Pressable
      role={role}
      {...(role !== 'button' && spaceKey)}
      {...rest}
      style={({ pressed }) => [
        styles.spring,
        style,
        pressed && styles.dimmed,
        pressed && !reducedMotion && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: `${motion.quickMs}ms`,
    transitionTimingFunction: 'cubic-bezier(0.3, 1.6, 0.6, 1)',
    userSelect: 'none',
  },
  dimmed: { opacity: opacity.pressed },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
});
