import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../lib/theme';

/** A row whose children move to the next line when they do not fit. */
export function WrapRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
