import type { Ref } from 'react';
import { StyleSheet, type View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../lib/layout';
import { COLORS, RADII, SHADOW } from '../lib/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  ref?: Ref<View>;
  icon: IconName;
  label: string;
  /** Draws no disc behind the icon, for use inside a card or a field. */
  isFlat?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, isFlat, ...touchableProps }: Props) {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, !isFlat && styles.raised]}
    >
      <Icon name={icon} size={isFlat ? 20 : 24} color={isFlat ? 'muted' : 'body'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  raised: { backgroundColor: COLORS.card, boxShadow: SHADOW },
});
