import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../lib/theme';

interface Props {
  statusBarColor?: string;
  children: ReactNode;
}

/** Applies the top and side safe-area insets. Scrolling content adds the bottom inset itself. */
export function Screen({ statusBarColor, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={{ height: insets.top, backgroundColor: statusBarColor }} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
