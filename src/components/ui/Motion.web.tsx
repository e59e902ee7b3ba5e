import { StyleSheet, View, type ViewProps } from 'react-native';

import { motion, opacity, space } from '@/constants/spacing';
import { useReducedMotion } from '@/hooks/useReducedMotion';

// These use CSS. In a browser, Animated renders through React on every frame.

export function Slide({ x, style, ...rest }: ViewProps & { x: number }) {
  const moves = !useReducedMotion();
  return <View style={[style, moves && styles.slide, { transform: [{ translateX: x }] }]} {...rest} />;
}

export function Rise({ style, ...rest }: ViewProps) {
  const moves = !useReducedMotion();
  return <View style={[style, moves && styles.rise]} {...rest} />;
}

export function Pulse({ style, ...rest }: ViewProps) {
  const moves = !useReducedMotion();
  return <View style={[style, moves && styles.pulse]} {...rest} />;
}

const styles = StyleSheet.create({
  slide: { transitionProperty: 'transform', transitionDuration: `${motion.quickMs}ms` },
  rise: {
    animationKeyframes: [{ from: { transform: `translateY(${space.lg}px)` } }],
    animationDuration: `${motion.quickMs}ms`,
  },
  pulse: {
    animationKeyframes: [{ to: { opacity: opacity.disabled } }],
    animationDuration: `${motion.pulseMs}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
