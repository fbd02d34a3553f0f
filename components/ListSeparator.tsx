import { StyleSheet, View } from 'react-native';

import { SPACING } from '../lib/theme';

/** The space between rows of a FlatList, whose virtualisation does not account for `gap`. */
export function ListSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
