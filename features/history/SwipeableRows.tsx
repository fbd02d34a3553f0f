import { memo } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ListSeparator } from '../../components/ListSeparator';
import { useScrollContentStyle } from '../../components/useScrollContentStyle';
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
  const contentStyle = useScrollContentStyle();

  return (
    <GestureHandlerRootView>
      <FlatList
        data={results}
        renderItem={({ item }) => <SwipeableRow result={item} onDelete={onDelete} />}
        initialNumToRender={initialRowCount}
        maxToRenderPerBatch={4}
        windowSize={5}
        onEndReached={onEndReached}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={contentStyle}
      />
    </GestureHandlerRootView>
  );
}
