import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LinkCard } from '../../components/LinkCard';
import { WrapRow } from '../../components/WrapRow';
import { useStackNavigation } from '../../lib/routes';
import { COMMON_TEXT } from '../../lib/text/common';
import { HOME_TEXT } from '../../lib/text/home';
import { COLORS } from '../../lib/theme';
import { QUESTION_COUNTS } from '../diagnosis';
import { useQuiz } from './quizContext';
import { selectUnfinishedSession } from './selectUnfinishedSession';

/** Renders nothing unless a quiz is unfinished. */
export function ResumeBanner() {
  const navigation = useStackNavigation();
  const session = useQuiz(selectUnfinishedSession);
  const retryWrite = useQuiz((state) => state.retryWrite);

  function resumeQuiz() {
    // The user may have left a failed write behind to free some space.
    void retryWrite();
    navigation.navigate('Question');
  }

  if (!session) return null;
  return (
    <LinkCard
      leading={<Icon name="play-circle" size={36} color="gold" />}
      style={styles.banner}
      onPress={resumeQuiz}
    >
      <AppText isBold>{HOME_TEXT.resume}</AppText>
      <WrapRow>
        <AppText size="sm" color="gold">
          {COMMON_TEXT.modeNames[session.mode]}
        </AppText>
        <AppText size="sm" color="gold">
          {COMMON_TEXT.formatProgress(session.currentIndex + 1, QUESTION_COUNTS[session.mode])}
        </AppText>
      </WrapRow>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: COLORS.goldSoft },
});
