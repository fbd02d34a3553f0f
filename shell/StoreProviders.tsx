import { type ReactNode, useState } from 'react';

import { useContent } from '../features/content';
import { createHistoryStore, HistoryStoreProvider } from '../features/history';
import { createQuizStore, QuizStoreProvider } from '../features/quiz';
import type { QuizSession } from '../features/records';
import type { Services } from './services';

interface Props {
  services: Services;
  storedSession: QuizSession | null;
  children: ReactNode;
}

export function StoreProviders({ services, storedSession, children }: Props) {
  const { repository, sharing } = services;
  const content = useContent();
  const [quizStore] = useState(() => createQuizStore(services, content, storedSession));
  const [historyStore] = useState(() =>
    createHistoryStore({
      repository,
      onResultDeleted: () => sharing.deleteTemporaryFile(),
      onAllCleared() {
        quizStore.getState().clearQuiz();
        sharing.deleteTemporaryFile();
      },
    }),
  );

  return (
    <QuizStoreProvider value={quizStore}>
      <HistoryStoreProvider value={historyStore}>{children}</HistoryStoreProvider>
    </QuizStoreProvider>
  );
}
