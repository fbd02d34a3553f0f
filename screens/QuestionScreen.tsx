import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { Screen } from '../components/Screen';
import { useShowToast } from '../components/Toast';
import { QUESTION_COUNTS } from '../features/diagnosis';
import { QuestionView, QuizHeader, useQuiz } from '../features/quiz';
import { StorageErrorView } from '../features/recovery';
import type { StackScreenProps } from '../lib/routes';
import { QUIZ_TEXT } from '../lib/text/quiz';
import { RECOVERY_TEXT } from '../lib/text/recovery';
import { RESULT_TEXT } from '../lib/text/result';

/** Dispatched by Android's back button, the browser's Back and the iOS swipe. */
const SYSTEM_BACK_ACTIONS = ['GO_BACK', 'POP'];

export function QuestionScreen({ navigation }: StackScreenProps<'Question'>) {
  const session = useQuiz((state) => state.session);
  const question = useQuiz((state) => state.question);
  const storageError = useQuiz((state) => state.storageError);
  const savedResultId = useQuiz((state) => state.savedResultId);
  const goToPreviousQuestion = useQuiz((state) => state.goToPreviousQuestion);
  const retryWrite = useQuiz((state) => state.retryWrite);
  const clearQuiz = useQuiz((state) => state.clearQuiz);
  const showToast = useShowToast();
  const [isConfirmingQuit, setIsConfirmingQuit] = useState(false);
  const hasSession = session !== null;

  useEffect(() => {
    if (savedResultId !== null) {
      navigation.replace('Result', { resultId: savedResultId });
      showToast(RESULT_TEXT.saved);
      // Cleared on unmount, so that the last question stays visible until Result replaces it.
      return () => clearQuiz();
    }
    // The browser's Forward button can reopen this screen after its session was cleared.
    if (!hasSession) navigation.popToTop();
    return undefined;
  }, [savedResultId, hasSession, navigation, showToast, clearQuiz]);

  function goBack() {
    if (session?.currentIndex === 0 || storageError) {
      setIsConfirmingQuit(true);
    } else {
      void goToPreviousQuestion();
    }
  }

  function confirmQuit() {
    setIsConfirmingQuit(false);
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  usePreventRemove(hasSession, ({ data: { action } }) => {
    if (!SYSTEM_BACK_ACTIONS.includes(action.type)) {
      navigation.dispatch(action);
    } else if (isConfirmingQuit) {
      setIsConfirmingQuit(false);
    } else {
      goBack();
    }
  });

  if (!session || !question) return null;
  const position = session.currentIndex + 1;

  return (
    <Screen>
      <QuizHeader
        position={position}
        questionCount={QUESTION_COUNTS[session.mode]}
        onBack={goBack}
        onClose={() => setIsConfirmingQuit(true)}
      />
      {storageError ? (
        <StorageErrorView error={storageError} onRetry={retryWrite}>
          {storageError.kind === 'write' && (
            <Button
              label={RECOVERY_TEXT.openHistory}
              variant="secondary"
              onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
            />
          )}
        </StorageErrorView>
      ) : (
        <QuestionView key={question.id} question={question} position={position} />
      )}
      {isConfirmingQuit && (
        <ConfirmSheet
          {...QUIZ_TEXT.quit}
          onConfirm={confirmQuit}
          onCancel={() => setIsConfirmingQuit(false)}
        />
      )}
    </Screen>
  );
}
