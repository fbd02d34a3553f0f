import { StyleSheet } from 'react-native';

import { RADII, SPACING, type TextSize, type Tone, TONE_FILLS } from '../lib/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  tone: Tone;
  size?: TextSize;
}

export function Badge({ label, tone, size = 'xs' }: Props) {
  return (
    <AppText
      size={size}
      color={tone}
      isBold
      style={[styles.badge, { backgroundColor: TONE_FILLS[tone] }]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 2,
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
});
