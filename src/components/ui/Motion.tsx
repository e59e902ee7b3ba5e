import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { motion, opacity, space } from '@/constants/spacing';
import { useReducedMotion } from '@/hooks/useReducedMotion';

/** A value that starts at `from` and then follows `toValue`. */
function useFollower(from: number, toValue: number) {
  const duration = useReducedMotion() ? 0 : motion.quickMs;
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const move = Animated.timing(value, { toValue, duration, useNativeDriver: true });
    move.start();
    return () => move.stop();
  }, [value, toValue, duration]);
  return value;
}

/** Glides sideways whenever `x` changes. */
export function Slide({ x, style, ...rest }: ViewProps & { x: number }) {
  const translateX = useFollower(x, x);
  return <Animated.View style={[style, { transform: [{ translateX }] }]} {...rest} />;
}

/** Rises into its place when it appears. */
export function Rise({ style, ...rest }: ViewProps) {
  const translateY = useFollower(space.lg, 0);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}

/** Fades out and in for as long as it is shown. */
export function Pulse({ style, ...rest }: ViewProps) {
  const reducedMotion = useReducedMotion();
  const [pulse] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reducedMotion) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(pulse, { toValue, duration: motion.pulseMs, useNativeDriver: true });
    const loop = Animated.loop(Animated.sequence([fadeTo(opacity.disabled), fadeTo(1)]));
    loop.start();
    return () => loop.stop();
  }, [pulse, reducedMotion]);

  return <Animated.View style={[style, { opacity: pulse }]} {...rest} />;
}
