import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Deferred } from '../../components/Deferred';
import { Entrance } from '../../components/Entrance';
import { SPACING } from '../../lib/theme';
import { AnimalPortrait } from './AnimalPortrait';

const TILES = [
  { typeId: 'owl', sizeRatio: 0.62, rotate: '-9deg' },
  { typeId: 'otter', sizeRatio: 0.8, rotate: '-4deg' },
  { typeId: 'beaver', sizeRatio: 1, rotate: '0deg' },
  { typeId: 'panda', sizeRatio: 0.8, rotate: '4deg' },
  { typeId: 'peacock', sizeRatio: 0.62, rotate: '9deg' },
] as const;

const CENTER_TILE_WIDTH_RATIO = 0.215;
const MAX_CENTER_TILE_SIZE = 120;

/** Five tilted portraits: the app's key visual. */
export function AnimalRow() {
  const { width } = useWindowDimensions();
  const centerTileSize = Math.min(width * CENTER_TILE_WIDTH_RATIO, MAX_CENTER_TILE_SIZE);

  return (
    <View style={{ height: centerTileSize }}>
      <Deferred>
        <Entrance effect="zoom" style={styles.row}>
          {TILES.map(({ typeId, sizeRatio, rotate }) => (
            <AnimalPortrait
              key={typeId}
              typeId={typeId}
              size={Math.round(centerTileSize * sizeRatio)}
              style={{ transform: [{ rotate }] }}
            />
          ))}
        </Entrance>
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
