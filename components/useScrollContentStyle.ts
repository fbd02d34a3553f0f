import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE } from '../lib/layout';
import { SPACING } from '../lib/theme';

/** The `contentContainerStyle` of a full-screen scroll view or list: centred and clear of the home bar. */
export function useScrollContentStyle() {
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: insets.bottom + SPACING.xl }];
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, flexGrow: 1, paddingTop: SPACING.xs },
});
