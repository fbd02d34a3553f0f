import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  FONT_FAMILIES,
  TEXT_COLORS,
  TEXT_SIZES,
  type TextColor,
  type TextSize,
} from '../lib/theme';

export interface TextAppearance {
  size?: TextSize;
  color?: TextColor;
  isBold?: boolean;
  isCentered?: boolean;
}

type Props = TextProps & TextAppearance;

export function AppText({
  size = 'md',
  color = 'body',
  isBold,
  isCentered,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      {...textProps}
      style={[
        sizeStyles[size],
        isBold ? styles.bold : styles.medium,
        isCentered && styles.centered,
        colorStyles[color],
        style,
      ]}
    />
  );
}

const sizeStyles = StyleSheet.create(TEXT_SIZES);

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(TEXT_COLORS).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  medium: { fontFamily: FONT_FAMILIES.medium, flexShrink: 1 },
  bold: { fontFamily: FONT_FAMILIES.bold, flexShrink: 1 },
  centered: { textAlign: 'center' },
});
