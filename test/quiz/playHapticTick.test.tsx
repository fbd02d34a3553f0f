import { expect, jest, test } from '@jest/globals';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { playHapticTick } from '../../features/quiz/playHapticTick';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const { expectedFunction, expectedEffect, unusedFunction } = Platform.select({
  android: {
    expectedFunction: performAndroidHapticsAsync,
    expectedEffect: AndroidHaptics.Clock_Tick,
    unusedFunction: impactAsync,
  },
  ios: {
    expectedFunction: impactAsync,
    expectedEffect: ImpactFeedbackStyle.Light,
    unusedFunction: performAndroidHapticsAsync,
  },
});

test('plays only the permission-free clock tick on Android and a light impact on iOS', () => {
  playHapticTick();

  expect(expectedFunction.mock.calls).toEqual([[expectedEffect]]);
  expect(unusedFunction).not.toHaveBeenCalled();
});

test('logs a rejection instead of leaving it unhandled', async () => {
  const error = new Error('The device has no haptic motor');
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  expectedFunction.mockRejectedValueOnce(error);

  playHapticTick();
  await jest.runAllTimersAsync();

  expect(consoleWarn).toHaveBeenCalledWith('Haptic feedback failed', error);
});
