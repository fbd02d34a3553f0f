import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { MediaRow } from '../../components/MediaRow';
import { WrapRow } from '../../components/WrapRow';
import { RESULT_TEXT } from '../../lib/text/result';
import { COLORS, RADII, SPACING } from '../../lib/theme';
import { AnimalPortrait } from '../animals';
import type { AnimalType } from '../content';
import { HUNDREDTHS_PER_POINT, type Scores } from '../diagnosis';
import { getDisplayRank, getScoreRatio } from './scoreScale';

interface Props {
  rankedTypes: AnimalType[];
  scores: Scores;
}

export function ScoreRanking({ rankedTypes, scores }: Props) {
  return (
    <View role="list" style={styles.list}>
      {rankedTypes.map(({ id, animal }) => (
        <View key={id} role="listitem">
          <MediaRow leading={<AnimalPortrait typeId={id} size={40} />}>
            <WrapRow style={styles.labels}>
              <AppText size="sm" isBold>
                {RESULT_TEXT.formatRank(getDisplayRank(scores, id), animal)}
              </AppText>
              <AppText size="sm" color="muted">
                {RESULT_TEXT.formatPoints(scores[id] / HUNDREDTHS_PER_POINT)}
              </AppText>
            </WrapRow>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${100 * getScoreRatio(scores, id)}%` }]} />
            </View>
          </MediaRow>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  labels: { justifyContent: 'space-between' },
  track: { marginTop: 2, borderRadius: RADII.pill, backgroundColor: COLORS.neutralSoft },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: COLORS.coral },
});
