import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_STYLE } from '../lib/layout';
import { SPACING } from '../lib/theme';

interface Props {
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function HeaderBar({ leading, trailing, children }: Props) {
  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.center}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  center: { flex: 1 },
});
