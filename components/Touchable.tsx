import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { PRESSED_STYLE } from '../lib/theme';
import { usePressLock } from './PressLock';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** A button with a pressed state that ignores the second half of a double tap. */
export function Touchable({ style, onPress, ...pressableProps }: Props) {
  const pressLock = usePressLock();

  function handlePress() {
    const { isLocked, lockPresses } = pressLock.getState();
    if (isLocked) return;
    lockPresses();
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
