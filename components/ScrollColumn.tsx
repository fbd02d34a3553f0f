import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../lib/theme';
import { useScrollContentStyle } from './useScrollContentStyle';

interface Props {
  /** Set when the content may hold no control, so that a keyboard can still scroll it. */
  focusable?: boolean;
  children: ReactNode;
}

export function ScrollColumn({ focusable, children }: Props) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      tabIndex={focusable ? 0 : undefined}
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
