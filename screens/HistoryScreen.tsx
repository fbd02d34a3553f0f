import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { Button } from '../components/Button';
import { ConfirmButton } from '../components/ConfirmButton';
import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { TabHeader } from '../components/TabHeader';
import { MessageView } from '../features/animals';
import { HistoryList, useHistory } from '../features/history';
import { StorageErrorView } from '../features/recovery';
import { useStackNavigation } from '../lib/routes';
import { COMMON_TEXT } from '../lib/text/common';
import { HISTORY_TEXT } from '../lib/text/history';
import { RECOVERY_TEXT } from '../lib/text/recovery';

export function HistoryScreen() {
  const { results, failure, refreshResults, clearAll } = useHistory();
  const canClearAll = !failure && results !== null && results.length > 0;

  useFocusEffect(
    useCallback(() => {
      void refreshResults();
    }, [refreshResults]),
  );

  return (
    <Screen>
      <TabHeader
        title={COMMON_TEXT.tabs.History}
        action={
          canClearAll && (
            <ConfirmButton
              label={HISTORY_TEXT.clearAll}
              variant="text"
              confirmation={HISTORY_TEXT.clearAllConfirmation}
              onConfirm={clearAll}
            />
          )
        }
      />
      <HistoryBody />
    </Screen>
  );
}

function HistoryBody() {
  const navigation = useStackNavigation();
  const { results, hasNextPage, failure, loadReadableResults } = useHistory();

  if (failure) {
    return (
      <StorageErrorView error={failure.error} onRetry={failure.retryOperation}>
        {failure.error.kind === 'damaged' && (
          <Button
            label={RECOVERY_TEXT.showReadableResults}
            variant="secondary"
            onPress={loadReadableResults}
          />
        )}
      </StorageErrorView>
    );
  }
  if (results && results.length > 0) return <HistoryList results={results} />;
  if (!results || hasNextPage) return <LoadingView />;
  return (
    <ScrollColumn>
      <MessageView typeId="otter" {...HISTORY_TEXT.empty}>
        <Button
          label={HISTORY_TEXT.startDiagnosis}
          onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
        />
      </MessageView>
    </ScrollColumn>
  );
}
