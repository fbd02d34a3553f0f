import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../lib/theme';

interface Props {
  leading: ReactNode;
  children: ReactNode;
}

/** A picture beside lines of text, which a screen reader reads as one item. */
export function MediaRow({ leading, children }: Props) {
  return (
    <View accessible style={styles.row}>
      {leading}
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: { flex: 1 },
});
