import {
  FlatList,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { SPACING } from '../lib/theme';
import { useScrollContentStyle } from './useScrollContentStyle';

/** A full-screen virtualised list of cards. */
export function CardList<Item>(listProps: FlatListProps<Item>) {
  const contentStyle = useScrollContentStyle();
  return (
    <FlatList
      windowSize={5}
      contentContainerStyle={contentStyle}
      ItemSeparatorComponent={Separator}
      renderScrollComponent={renderScrollView}
      {...listProps}
    />
  );
}

/** Used instead of `gap`, which virtualisation does not account for. */
function Separator() {
  return <View style={styles.separator} />;
}

function renderScrollView({ onScroll, ...scrollViewProps }: ScrollViewProps) {
  // A browser reports offset 0 once another screen hides the list, which would leave it blank.
  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
  }

  return <ScrollView {...scrollViewProps} onScroll={handleScroll} />;
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
