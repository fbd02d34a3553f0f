import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '../lib/createRequiredContext';

/** Longer than Android's double-tap timeout of 300 ms. */
export const PRESS_LOCK_DURATION_MS = 350;

interface PressLockState {
  isLocked: boolean;
  /** Blocks presses for `PRESS_LOCK_DURATION_MS` from now. */
  lockPresses(): void;
  unlockPresses(): void;
}

function createPressLockStore() {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return createStore<PressLockState>((set, get) => ({
    isLocked: false,
    lockPresses() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(get().unlockPresses, PRESS_LOCK_DURATION_MS);
      set({ isLocked: true });
    },
    unlockPresses() {
      clearTimeout(timeoutId);
      set({ isLocked: false });
    },
  }));
}

const [StoreProvider, usePressLock] = createRequiredContext<StoreApi<PressLockState>>('PressLock');

export { usePressLock };

/** One lock for the whole app, so the second half of a double tap cannot reach the next screen. */
export function PressLockProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createPressLockStore);
  useEffect(() => () => store.getState().unlockPresses(), [store]);

  return (
    <StoreProvider value={store}>
      {children}
      <PressLockOverlay />
    </StoreProvider>
  );
}

/** Intercepts touches while locked, also for controls that we do not render, such as the tab bar. */
export function PressLockOverlay() {
  const isLocked = useStore(usePressLock(), (state) => state.isLocked);
  return isLocked ? <View collapsable={false} style={styles.overlay} /> : null;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, userSelect: 'none' },
});
