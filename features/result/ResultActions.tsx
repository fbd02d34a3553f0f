import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useStackNavigation } from '../../lib/routes';
import { RESULT_TEXT } from '../../lib/text/result';
import { SPACING } from '../../lib/theme';
import { useContent } from '../content';
import { useQuizStart } from '../quiz';
import type { Result } from '../records';
import { ShareFileButton, ShareTextButton } from '../sharing';

interface Props {
  result: Result;
}

export function ResultActions({ result }: Props) {
  const navigation = useStackNavigation();
  const content = useContent();
  const { requestStart, restartSheet } = useQuizStart(() => navigation.replace('Question'));

  return (
    <View style={styles.actions}>
      <ShareTextButton result={result} />
      <View style={styles.row}>
        <Button
          label={RESULT_TEXT.retake}
          variant="secondary"
          disabled={!content}
          style={styles.rowButton}
          onPress={() => requestStart(result.mode)}
        />
        <Button
          label={RESULT_TEXT.home}
          variant="secondary"
          style={styles.rowButton}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </View>
      <ShareFileButton result={result} />
      {restartSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, marginTop: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  rowButton: { flex: 1 },
});
