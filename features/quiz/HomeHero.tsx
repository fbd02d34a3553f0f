import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Heading } from '../../components/Heading';
import { TabHeader } from '../../components/TabHeader';
import { useLayout } from '../../lib/layout';
import { COMMON_TEXT } from '../../lib/text/common';
import { HOME_TEXT } from '../../lib/text/home';
import { CORAL_GRADIENT, RADII, SPACING } from '../../lib/theme';
import { AnimalRow } from '../animals';

/** How far the first card of Home overlaps the hero. */
const CARD_OVERLAP = 48;

export function HomeHero() {
  const { isShort } = useLayout();

  return (
    <LinearGradient colors={CORAL_GRADIENT} style={styles.hero}>
      <TabHeader title={COMMON_TEXT.appName} />
      <View style={[styles.body, isShort && styles.shortBody]}>
        <AnimalRow />
        <View style={styles.copy}>
          <Heading size={isShort ? 'xl' : 'xxl'} isCentered>
            {HOME_TEXT.headline}
          </Heading>
          <AppText size="sm" isCentered>
            {HOME_TEXT.tagline}
          </AppText>
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 3,
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP,
    borderBottomLeftRadius: RADII.hero,
    borderBottomRightRadius: RADII.hero,
  },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  copy: { gap: SPACING.xs },
  shortBody: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
