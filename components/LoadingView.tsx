import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COMMON_TEXT } from '../lib/text/common';
import { COLORS, SPACING } from '../lib/theme';
import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';

/** A read that finishes within this delay shows no spinner, which would only flicker. */
const SPINNER_DELAY_MS = 200;

export function LoadingView() {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <LiveRegion announcement={isSlow ? COMMON_TEXT.loading : null} style={styles.container}>
      {isSlow && (
        <>
          <ActivityIndicator aria-hidden size="large" color={COLORS.coral} />
          <AppText size="sm" color="muted">
            {COMMON_TEXT.loading}
          </AppText>
        </>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
