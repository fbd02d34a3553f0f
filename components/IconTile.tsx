import { StyleSheet, View } from 'react-native';

import { RADII, type TextColor } from '../lib/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  backgroundColor: string;
  color?: TextColor;
  size?: number;
}

export function IconTile({ icon, backgroundColor, color, size = 48 }: Props) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md },
});
