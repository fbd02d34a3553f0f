import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ABOUT_TEXT } from '../../lib/text/about';
import { COMMON_TEXT } from '../../lib/text/common';
import { SPACING } from '../../lib/theme';
import { AnimalRow } from '../animals';

export function AppIdentity() {
  const version = Constants.expoConfig?.version;
  return (
    <View style={styles.identity}>
      <AnimalRow />
      <AppText size="xl" isBold isCentered style={styles.name}>
        {COMMON_TEXT.appName}
      </AppText>
      <AppText size="sm" isCentered>
        {ABOUT_TEXT.tagline}
      </AppText>
      {version !== undefined && (
        <AppText size="xs" color="muted" isCentered>
          {ABOUT_TEXT.formatVersion(version)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.md },
});
