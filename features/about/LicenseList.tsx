import { StyleSheet, View } from 'react-native';

import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { Heading } from '../../components/Heading';
import { ABOUT_TEXT } from '../../lib/text/about';
import { CARD_STYLE, SPACING } from '../../lib/theme';

/** Each package's notice, then the full text of each licence that the notices name. */
const ENTRIES = [
  ...licenses.notices.map(({ name, license, copyright }) => ({
    title: name,
    body: `${ABOUT_TEXT.formatLicenseName(license)}\n${copyright}`,
  })),
  ...Object.entries(licenses.texts).map(([license, text]) => ({
    title: ABOUT_TEXT.formatLicenseName(license),
    body: text,
  })),
];

export function LicenseList() {
  return (
    <CardList
      data={ENTRIES}
      renderItem={({ item: { title, body } }) => (
        <View style={styles.entry}>
          <Heading size="sm">{title}</Heading>
          <AppText size="xs" color="muted">
            {body}
          </AppText>
        </View>
      )}
      tabIndex={0}
      ListHeaderComponent={<AppText size="sm">{ABOUT_TEXT.licensesIntroduction}</AppText>}
      ListHeaderComponentStyle={styles.introduction}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING.md },
  entry: { ...CARD_STYLE, padding: SPACING.lg },
});
