import Ionicons from '@expo/vector-icons/Ionicons';

import { TEXT_COLORS, type TextColor } from '../lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control or text beside the icon carries the accessible name. */
export function Icon({ name, size = 20, color = 'body' }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={TEXT_COLORS[color]} />;
}
