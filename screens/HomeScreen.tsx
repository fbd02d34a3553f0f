import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { SectionCard } from '../components/SectionCard';
import { useContent } from '../features/content';
import { QUIZ_MODES } from '../features/diagnosis';
import { HomeHero, ModeCard, ResumeBanner, useQuizStart } from '../features/quiz';
import { COLUMN_STYLE, useLayout } from '../lib/layout';
import { useStackNavigation } from '../lib/routes';
import { HOME_TEXT } from '../lib/text/home';
import { RECOVERY_TEXT } from '../lib/text/recovery';
import { CORAL_GRADIENT, SPACING } from '../lib/theme';

export function HomeScreen() {
  const navigation = useStackNavigation();
  const content = useContent();
  const { requestStart, restartSheet } = useQuizStart(() => navigation.navigate('Question'));
  const insets = useSafeAreaInsets();
  const { hasSideRail } = useLayout();

  return (
    <Screen statusBarColor={CORAL_GRADIENT[0]}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, hasSideRail && { paddingBottom: insets.bottom }]}
      >
        <HomeHero />
        <View style={styles.cards}>
          {!content && (
            <SectionCard title={RECOVERY_TEXT.contentError.title} icon="alert-circle" tone="gold">
              <AppText size="sm">{RECOVERY_TEXT.contentError.message}</AppText>
            </SectionCard>
          )}
          <ResumeBanner />
          {QUIZ_MODES.map((mode) => (
            <ModeCard
              key={mode}
              mode={mode}
              disabled={!content}
              onPress={() => requestStart(mode)}
            />
          ))}
          <View style={styles.privacyNote}>
            <Icon name="shield-checkmark" size={16} color="teal" />
            <AppText size="xs" color="muted">
              {HOME_TEXT.promise}
            </AppText>
          </View>
        </View>
      </ScrollView>
      {restartSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cards: { ...COLUMN_STYLE, flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
