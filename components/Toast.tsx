import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createRequiredContext } from '../lib/createRequiredContext';
import { RADII, SPACING, TEXT_COLORS } from '../lib/theme';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { LiveRegion } from './LiveRegion';

const TOAST_DURATION_MS = 2500;
/** Keeps the toast above the tab bar. */
const BOTTOM_OFFSET = 76;

const [ShowToastProvider, useShowToast] = createRequiredContext<(message: string) => void>('Toast');

export { useShowToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  // An object, so that showing the same message again restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastProvider value={showToast}>
      {children}
      <LiveRegion
        announcement={toast?.message ?? null}
        style={[styles.region, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        {toast && (
          <Entrance effect="zoom" style={styles.toast}>
            <AppText size="sm" color="inverse" isBold isCentered>
              {toast.message}
            </AppText>
          </Entrance>
        )}
      </LiveRegion>
    </ShowToastProvider>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    backgroundColor: TEXT_COLORS.body,
  },
});
