import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useIsMotionReduced } from './ReducedMotion';

/** Returns a value that eases from `initialValue` to each `targetValue`, or jumps under reduced motion. */
export function useAnimatedNumber(initialValue: number, targetValue: number, durationMs: number) {
  const isMotionReduced = useIsMotionReduced();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, durationMs, isMotionReduced]);

  return value;
}
