import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '../../lib/createRequiredContext';
import type { QuizState } from './quizStore';

const [QuizStoreProvider, useQuizStore] = createRequiredContext<StoreApi<QuizState>>('QuizStore');

export { QuizStoreProvider };

export function useQuiz<Selection>(selector: (state: QuizState) => Selection): Selection {
  return useStore(useQuizStore(), selector);
}
