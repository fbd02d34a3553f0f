import { useCallback } from 'react';

import { Button } from '../components/Button';
import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { ScrollColumn } from '../components/ScrollColumn';
import { StackHeader } from '../components/StackHeader';
import { MessageView } from '../features/animals';
import { useRepository } from '../features/records';
import { StorageErrorView, useStorageRead } from '../features/recovery';
import { ResultView } from '../features/result';
import { ShareTextButton } from '../features/sharing';
import type { StackScreenProps } from '../lib/routes';
import { RESULT_TEXT } from '../lib/text/result';

/** Only reads: the quiz saves a result before it opens this screen. */
export function ResultScreen({ navigation, route }: StackScreenProps<'Result'>) {
  const { resultId } = route.params;
  const repository = useRepository();
  const readResult = useCallback(() => repository.getResult(resultId), [repository, resultId]);
  const [readState, reload] = useStorageRead(readResult);
  const result = readState.status === 'loaded' ? readState.value : null;

  return (
    <Screen>
      <StackHeader
        title={RESULT_TEXT.title}
        dismissKind="close"
        action={result && <ShareTextButton result={result} isIconOnly />}
      />
      {readState.status === 'loading' && <LoadingView />}
      {readState.status === 'failed' && (
        <StorageErrorView error={readState.error} onRetry={reload} />
      )}
      {result && <ResultView result={result} />}
      {readState.status === 'loaded' && !result && (
        <ScrollColumn>
          <MessageView typeId="cat" {...RESULT_TEXT.notFound}>
            <Button
              label={RESULT_TEXT.home}
              onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
            />
          </MessageView>
        </ScrollColumn>
      )}
    </Screen>
  );
}
