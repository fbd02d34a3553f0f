import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { TILE_COLORS } from '../../lib/theme';
import type { TypeId } from '../content';
import { AnimalDrawing } from './AnimalDrawing';

const BACKGROUND_COLORS: Record<TypeId, string> = {
  beaver: TILE_COLORS.sand,
  owl: TILE_COLORS.lavender,
  hawk: TILE_COLORS.peach,
  dog: TILE_COLORS.butter,
  elephant: TILE_COLORS.blue,
  bee: TILE_COLORS.lemon,
  otter: TILE_COLORS.mint,
  dolphin: TILE_COLORS.sky,
  cat: TILE_COLORS.mauve,
  squirrel: TILE_COLORS.apricot,
  panda: TILE_COLORS.green,
  peacock: TILE_COLORS.pink,
};

const CORNER_RADIUS_RATIO = 0.28;
const DRAWING_SIZE_RATIO = 0.88;

interface Props {
  typeId: TypeId;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** An animal on its coloured tile. Decorative: the text beside it names the type. */
export function AnimalPortrait({ typeId, size, style }: Props) {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_RATIO,
    backgroundColor: BACKGROUND_COLORS[typeId],
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle, style]}>
      <AnimalDrawing typeId={typeId} size={Math.round(size * DRAWING_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
