import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../lib/layout';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import { CARD_STYLE, COLORS, SPACING } from '../../lib/theme';
import type { Option } from '../content';
import { useQuiz } from './quizContext';

interface Props {
  options: Option[];
}

export function BinaryOptions({ options }: Props) {
  const selectedOptionIds = useQuiz((state) => state.selectedOptionIds);
  const answerBinary = useQuiz((state) => state.answerBinary);
  const { isNarrow, isShort } = useLayout();

  return (
    <View style={styles.options}>
      {options.map(({ id, label }) => {
        const isSelected = selectedOptionIds.includes(id);
        return (
          <Touchable
            key={id}
            aria-label={isSelected ? QUIZ_TEXT.formatSelectedOption(label) : label}
            onPress={() => answerBinary(id)}
            style={[styles.option, isShort && styles.shortOption, isSelected && styles.selected]}
          >
            <AppText
              size={isNarrow ? 'lg' : 'xl'}
              color={isSelected ? 'coral' : 'body'}
              isBold
              isCentered
            >
              {label}
            </AppText>
            {isSelected && (
              <View style={styles.checkmark}>
                <Icon name="checkmark-circle" size={24} color="coral" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.lg },
  option: {
    ...CARD_STYLE,
    justifyContent: 'center',
    minHeight: 148,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
    borderWidth: 2,
    borderColor: COLORS.border,
  },
  shortOption: { minHeight: 108 },
  selected: { borderColor: COLORS.coral, backgroundColor: COLORS.coralSoft },
  checkmark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
