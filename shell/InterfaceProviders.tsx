import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PressLockProvider } from '../components/PressLock';
import { ReducedMotionProvider } from '../components/ReducedMotion';
import { ToastProvider } from '../components/Toast';

/** The providers that the shared components need. */
export function InterfaceProviders({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ReducedMotionProvider>
        <PressLockProvider>
          <ToastProvider>{children}</ToastProvider>
        </PressLockProvider>
      </ReducedMotionProvider>
    </SafeAreaProvider>
  );
}
