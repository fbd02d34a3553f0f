import type { ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useAnimatedNumber } from './useAnimatedNumber';

/** The first frame and the duration of each effect. */
const EFFECTS = {
  slide: { opacity: 0.4, translateX: 12, translateY: 0, scale: 1, durationMs: 200 },
  rise: { opacity: 0.4, translateX: 0, translateY: 32, scale: 1, durationMs: 220 },
  zoom: { opacity: 0.4, translateX: 0, translateY: 12, scale: 0.7, durationMs: 450 },
};

interface Props {
  effect: keyof typeof EFFECTS;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates its children in on mount. They are visible from the first frame. */
export function Entrance({ effect, style, children }: Props) {
  const { opacity, translateX, translateY, scale, durationMs } = EFFECTS[effect];
  const progress = useAnimatedNumber(0, 1, durationMs);

  function interpolateProgress(startValue: number, endValue: number) {
    return progress.interpolate({ inputRange: [0, 1], outputRange: [startValue, endValue] });
  }

  const animatedStyle = {
    opacity: interpolateProgress(opacity, 1),
    transform: [
      { translateX: interpolateProgress(translateX, 0) },
      { translateY: interpolateProgress(translateY, 0) },
      { scale: interpolateProgress(scale, 1) },
    ],
  };
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
