import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line, Polygon } from 'react-native-svg';

import { COLORS, SPACING } from '../../lib/theme';
import { AnimalDrawing } from '../animals';
import { TYPE_IDS } from '../content';
import type { Scores } from '../diagnosis';
import { getScoreRatio } from './scoreScale';

const MAX_CHART_SIZE = 380;
const ANIMAL_SIZE = 38;
const GRID_RATIOS = [0.25, 0.5, 0.75, 1];
/** The horizontal padding of the screen and of the card, on both sides. */
const SURROUNDING_PADDING = 4 * SPACING.lg;

interface Props {
  scores: Scores;
  label: string;
}

export function RadarChart({ scores, label }: Props) {
  const { width } = useWindowDimensions();
  const size = Math.min(width - SURROUNDING_PADDING, MAX_CHART_SIZE);
  const center = size / 2;
  const plotRadius = center - ANIMAL_SIZE - SPACING.xs;

  /** Axis 0 points up, and the rest follow clockwise. */
  function getAxisPoint(axisIndex: number, radius: number) {
    const angle = (2 * Math.PI * axisIndex) / TYPE_IDS.length;
    return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
  }

  function formatPolygonPoints(ratios: number[]) {
    return ratios
      .map((ratio, axisIndex) => getAxisPoint(axisIndex, plotRadius * ratio))
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width={size} height={size}>
        {GRID_RATIOS.map((ratio) => (
          <Polygon
            key={ratio}
            points={formatPolygonPoints(TYPE_IDS.map(() => ratio))}
            fill="none"
            stroke={COLORS.borderStrong}
          />
        ))}
        {TYPE_IDS.map((typeId, axisIndex) => {
          const { x, y } = getAxisPoint(axisIndex, plotRadius);
          return <Line key={typeId} x1={center} y1={center} x2={x} y2={y} stroke={COLORS.border} />;
        })}
        <Polygon
          points={formatPolygonPoints(TYPE_IDS.map((typeId) => getScoreRatio(scores, typeId)))}
          fill={COLORS.coral}
          fillOpacity={0.28}
          stroke={COLORS.coral}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      {TYPE_IDS.map((typeId, axisIndex) => {
        const { x, y } = getAxisPoint(axisIndex, center - ANIMAL_SIZE / 2);
        return (
          <View
            key={typeId}
            style={[styles.animal, { left: x - ANIMAL_SIZE / 2, top: y - ANIMAL_SIZE / 2 }]}
          >
            <AnimalDrawing typeId={typeId} size={ANIMAL_SIZE} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  animal: { position: 'absolute' },
});
