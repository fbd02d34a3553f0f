import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HeaderBar } from '../../components/HeaderBar';
import { IconButton } from '../../components/IconButton';
import { useAnimatedNumber } from '../../components/useAnimatedNumber';
import { COMMON_TEXT } from '../../lib/text/common';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import { COLORS, RADII, SPACING } from '../../lib/theme';

const PROGRESS_DURATION_MS = 250;

interface Props {
  /** One-based. */
  position: number;
  questionCount: number;
  onBack(): void;
  onClose(): void;
}

export function QuizHeader({ position, questionCount, onBack, onClose }: Props) {
  const progress = useAnimatedNumber(0, position / questionCount, PROGRESS_DURATION_MS);

  return (
    <HeaderBar
      leading={<IconButton icon="chevron-back" label={COMMON_TEXT.back} onPress={onBack} />}
      trailing={<IconButton icon="close" label={COMMON_TEXT.close} onPress={onClose} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={QUIZ_TEXT.progress}
        aria-valuemin={0}
        aria-valuemax={questionCount}
        aria-valuenow={position}
        aria-valuetext={COMMON_TEXT.formatSpokenProgress(position, questionCount)}
        style={styles.progress}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, { transform: [{ scaleX: progress }] }]} />
        </View>
        <AppText size="sm" color="muted" style={styles.count}>
          {COMMON_TEXT.formatProgress(position, questionCount)}
        </AppText>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: {
    flex: 1,
    height: 10,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.border,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: COLORS.coral },
  count: { minWidth: 44, textAlign: 'right' },
});
