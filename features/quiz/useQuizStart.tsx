import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { QUIZ_TEXT } from '../../lib/text/quiz';
import type { QuizMode } from '../diagnosis';
import { useQuiz } from './quizContext';
import { selectUnfinishedSession } from './selectUnfinishedSession';

/** `requestStart` asks first when a quiz is unfinished, through the returned `restartSheet`. */
export function useQuizStart(onStarted: () => void) {
  const hasUnfinishedSession = useQuiz((state) => selectUnfinishedSession(state) !== null);
  const startQuiz = useQuiz((state) => state.startQuiz);
  const [pendingMode, setPendingMode] = useState<QuizMode | null>(null);

  function confirmStart(mode: QuizMode) {
    setPendingMode(null);
    void startQuiz(mode);
    onStarted();
  }

  function requestStart(mode: QuizMode) {
    if (hasUnfinishedSession) {
      setPendingMode(mode);
    } else {
      confirmStart(mode);
    }
  }

  const restartSheet = pendingMode && (
    <ConfirmSheet
      {...QUIZ_TEXT.restart}
      onConfirm={() => confirmStart(pendingMode)}
      onCancel={() => setPendingMode(null)}
    />
  );

  return { requestStart, restartSheet };
}
