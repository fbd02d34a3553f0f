import { afterEach, beforeEach, expect, jest } from '@jest/globals';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

beforeEach(() => {
  jest.clearAllMocks();
});

// React and React Navigation report misuse through console.error, an update outside act() included.
afterEach(() => {
  expect(consoleError).not.toHaveBeenCalled();
});
