import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { TabHeader } from '../components/TabHeader';
import { CatalogueList } from '../features/catalogue';
import { useContent } from '../features/content';
import { ContentErrorView } from '../features/recovery';
import { COMMON_TEXT } from '../lib/text/common';

export function CatalogueScreen() {
  const content = useContent();

  return (
    <Screen>
      <TabHeader title={COMMON_TEXT.tabs.Catalogue} />
      {content ? (
        <KeyboardAvoidingView behavior="padding" style={styles.list}>
          <CatalogueList qualifications={content.qualifications} />
        </KeyboardAvoidingView>
      ) : (
        <ScrollColumn focusable>
          <ContentErrorView />
        </ScrollColumn>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
