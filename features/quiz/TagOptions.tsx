import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useLayout } from '../../lib/layout';
import { SPACING } from '../../lib/theme';
import type { Option } from '../content';
import { useQuiz } from './quizContext';

interface Props {
  options: Option[];
}

export function TagOptions({ options }: Props) {
  const selectedOptionIds = useQuiz((state) => state.selectedOptionIds);
  const toggleTag = useQuiz((state) => state.toggleTag);
  const { isNarrow, isShort } = useLayout();

  return (
    <View style={[styles.grid, isShort && styles.shortGrid]}>
      {options.map(({ id, label }) => (
        <Chip
          key={id}
          role="checkbox"
          label={label}
          isChecked={selectedOptionIds.includes(id)}
          textSize={isNarrow ? 'sm' : 'md'}
          style={[styles.chip, !isShort && styles.tallChip]}
          onPress={() => toggleTag(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  shortGrid: { rowGap: SPACING.sm },
  // Two columns. A label enlarged by the text size setting widens its chip and takes a row.
  chip: { minWidth: '48.5%', maxWidth: '100%', paddingHorizontal: SPACING.sm },
  tallChip: { minHeight: 54 },
});
