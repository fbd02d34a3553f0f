import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CARD_STYLE, SPACING } from '../lib/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  leading?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress(): void;
}

/** A card that opens another screen. */
export function LinkCard({ leading, disabled, style, children, onPress }: Props) {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={[styles.card, style]}>
      {leading}
      <View style={styles.body}>{children}</View>
      {!disabled && <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  body: { flex: 1, gap: 2, marginRight: -SPACING.sm },
});
