import { useState } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListSeparator } from '../../components/ListSeparator';
import { useScrollContentStyle } from '../../components/useScrollContentStyle';
import { formatDateTime } from '../../lib/formats';
import { HISTORY_TEXT } from '../../lib/text/history';
import type { Result } from '../records';
import { useHistory } from './historyContext';
import { HistoryRow } from './HistoryRow';

interface Props {
  results: Result[];
}

export function HistoryList({ results }: Props) {
  const { loadNextPage, deleteResult } = useHistory();
  const [resultToDelete, setResultToDelete] = useState<Result | null>(null);
  const contentStyle = useScrollContentStyle();

  function confirmDelete(resultId: string) {
    setResultToDelete(null);
    void deleteResult(resultId);
  }

  // The gesture root is here, not in App, to keep gesture-handler and Reanimated out of start-up.
  return (
    <GestureHandlerRootView>
      <FlatList
        data={results}
        renderItem={({ item }) => <HistoryRow result={item} onDelete={setResultToDelete} />}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        onEndReached={() => loadNextPage()}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={contentStyle}
      />
      {resultToDelete && (
        <ConfirmSheet
          title={HISTORY_TEXT.deleteTitle}
          message={HISTORY_TEXT.formatDeleteMessage(
            formatDateTime(resultToDelete.createdAt),
            resultToDelete.snapshot.typeName,
          )}
          confirmLabel={HISTORY_TEXT.confirmDelete}
          onConfirm={() => confirmDelete(resultToDelete.id)}
          onCancel={() => setResultToDelete(null)}
        />
      )}
    </GestureHandlerRootView>
  );
}
