import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playHapticTick(): void {
  // On Android impactAsync needs the VIBRATE permission; the clock tick needs none.
  const tick =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : impactAsync(ImpactFeedbackStyle.Light);
  tick.catch((error: unknown) => console.warn('Haptic feedback failed', error));
}
