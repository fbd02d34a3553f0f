import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { PRESS_LOCK_DURATION_MS } from '../../components/PressLock';

/** The longest interval that Android treats as a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = 300;

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders pending updates, which may renew the lock, then waits until presses are accepted. */
export async function waitForPressLock() {
  await advanceTime(0);
  await advanceTime(PRESS_LOCK_DURATION_MS);
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitForPressLock();
}

export async function pressButton(name) {
  await pressElement(getButton(name));
}

/** Queries by label because a tab has the role "button" on iOS and "tab" on Android. */
export async function openTab(label) {
  await pressElement(screen.getByLabelText(label));
}

/** Emits the event of Android's back button. */
export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitForPressLock();
}

export async function openStoredResult({ snapshot }) {
  await openTab('履歴');
  await pressButton(snapshot.typeName);
}

export function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Matches on the whole text of each button, because a card splits a name into phrases. */
export function queryCard(qualificationName) {
  return screen
    .getAllByRole('button')
    .find((button) => getTextContent(button).includes(qualificationName));
}
