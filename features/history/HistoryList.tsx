import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Deferred } from '../../components/Deferred';
import { ScrollColumn } from '../../components/ScrollColumn';
import { formatDateTime } from '../../lib/formats';
import { HISTORY_TEXT } from '../../lib/text/history';
import { CARD_STYLE } from '../../lib/theme';
import type { Result } from '../records';
import { useHistory } from './historyContext';
import { HistoryRow } from './HistoryRow';
import { SwipeableRows } from './SwipeableRows';

const FIRST_SCREEN_ROW_COUNT = 8;

interface Props {
  results: Result[];
}

export function HistoryList({ results }: Props) {
  const { loadNextPage, deleteResult } = useHistory();
  const [resultToDelete, setResultToDelete] = useState<Result | null>(null);

  function confirmDelete(resultId: string) {
    setResultToDelete(null);
    void deleteResult(resultId);
  }

  // Evaluating the swipe libraries takes longer than painting the rows, so plain rows come first.
  const plainRows = (
    <ScrollColumn>
      {results.slice(0, FIRST_SCREEN_ROW_COUNT).map((result) => (
        <View key={result.id} style={CARD_STYLE}>
          <HistoryRow result={result} onDelete={setResultToDelete} />
        </View>
      ))}
    </ScrollColumn>
  );

  return (
    <>
      <Deferred placeholder={plainRows}>
        <SwipeableRows
          results={results}
          initialRowCount={FIRST_SCREEN_ROW_COUNT}
          onDelete={setResultToDelete}
          onEndReached={loadNextPage}
        />
      </Deferred>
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
    </>
  );
}
