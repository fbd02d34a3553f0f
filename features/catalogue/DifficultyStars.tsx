import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { QUALIFICATION_TEXT } from '../../lib/text/qualification';
import { COLORS, type TextSize } from '../../lib/theme';
import { MAX_DIFFICULTY } from '../content';

interface Props {
  difficulty: number;
  size: TextSize;
}

export function DifficultyStars({ difficulty, size }: Props) {
  return (
    <AppText
      role="img"
      aria-label={QUALIFICATION_TEXT.formatSpokenDifficulty(difficulty, MAX_DIFFICULTY)}
      size={size}
      style={styles.stars}
    >
      {QUALIFICATION_TEXT.formatStars(difficulty, MAX_DIFFICULTY)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  stars: { color: COLORS.star },
});
