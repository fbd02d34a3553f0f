import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../lib/layout';
import { COLORS, RADII, SPACING, type TextSize } from '../lib/theme';
import { AppText } from './AppText';
import { Checkable } from './Checkable';
import { Icon } from './Icon';

interface Props {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  textSize?: TextSize;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Chip({ textSize = 'sm', style, ...checkableProps }: Props) {
  const { role, label, isChecked } = checkableProps;
  return (
    <Checkable {...checkableProps} style={[styles.chip, isChecked && styles.checked, style]}>
      {role === 'checkbox' && isChecked && <Icon name="checkmark-circle" size={16} color="coral" />}
      <AppText size={textSize} color={isChecked ? 'coral' : 'body'} isBold isCentered>
        {label}
      </AppText>
    </Checkable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  checked: { borderColor: COLORS.coral, backgroundColor: COLORS.coralSoft },
});
