import type { Ref } from 'react';
import { type StyleProp, StyleSheet, type View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../lib/layout';
import { COLORS, RADII, SPACING, TEXT_COLORS } from '../lib/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = { primary: 'inverse', secondary: 'body', text: 'coral' } as const;

interface Props {
  ref?: Ref<View>;
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
  'aria-expanded'?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  disabled,
  style,
  ...touchableProps
}: Props) {
  const color = disabled ? 'muted' : LABEL_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText size={variant === 'text' ? 'sm' : 'md'} color={color} isBold isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  primary: { backgroundColor: TEXT_COLORS.coral },
  secondary: { backgroundColor: COLORS.card, borderWidth: 1, borderColor: COLORS.borderStrong },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm, gap: SPACING.xs },
  disabled: { backgroundColor: COLORS.border },
});
