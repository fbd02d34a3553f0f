import type { ReactNode } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_STYLE } from '../lib/theme';

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress(): void;
}

/** A checkbox or radio button. It never navigates, so it does not take the press lock. */
export function Checkable({ role, label, isChecked, style, children, onPress }: Props) {
  // react-native-web handles the Space key only for role "button".
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    >
      {children}
    </Pressable>
  );
}
