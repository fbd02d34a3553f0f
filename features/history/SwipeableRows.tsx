import { memo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CardList } from '../../components/CardList';
import type { Result } from '../records';
import { HistoryRow, type HistoryRowProps } from './HistoryRow';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  results: Result[];
  initialRowCount: number;
  onDelete(result: Result): void;
  onEndReached(): void;
}

const SwipeableRow = memo(function SwipeableRow({ result, onDelete }: HistoryRowProps) {
  return (
    <SwipeToDelete onDelete={() => onDelete(result)}>
      <HistoryRow result={result} onDelete={onDelete} />
    </SwipeToDelete>
  );
});

/** The gesture root is here, not in App, to keep gesture-handler and Reanimated out of start-up. */
export function SwipeableRows({ results, initialRowCount, onDelete, onEndReached }: Props) {
  return (
    <GestureHandlerRootView>
      <CardList
        data={results}
        renderItem={({ item }) => <SwipeableRow result={item} onDelete={onDelete} />}
        initialNumToRender={initialRowCount}
        maxToRenderPerBatch={4}
        onEndReached={onEndReached}
      />
    </GestureHandlerRootView>
  );
}
