import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LiveRegion } from '../../components/LiveRegion';
import { COLUMN_STYLE } from '../../lib/layout';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import { SPACING } from '../../lib/theme';
import { MAX_TAG_COUNT } from '../diagnosis';
import { useQuiz } from './quizContext';
import { canSubmitSelection } from './quizStore';

/** Stays below the scrolling chips, so that the limit hint and Next are always visible. */
export function TagFooter() {
  const selectedCount = useQuiz((state) => state.selectedOptionIds.length);
  const isLimitExceeded = useQuiz((state) => state.isTagLimitExceeded);
  const canSubmit = useQuiz(canSubmitSelection);
  const submitSelection = useQuiz((state) => state.submitSelection);
  const insets = useSafeAreaInsets();
  const limitHint = isLimitExceeded ? QUIZ_TEXT.formatTagLimitHint(MAX_TAG_COUNT) : null;

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
      <LiveRegion announcement={limitHint}>
        <AppText
          size="sm"
          color={isLimitExceeded ? 'coral' : 'muted'}
          isBold={isLimitExceeded}
          isCentered
        >
          {limitHint ?? QUIZ_TEXT.formatSelectedCount(selectedCount)}
        </AppText>
      </LiveRegion>
      <Button label={QUIZ_TEXT.next} disabled={!canSubmit} onPress={submitSelection} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { ...COLUMN_STYLE, gap: SPACING.xs, paddingTop: SPACING.xs },
});
