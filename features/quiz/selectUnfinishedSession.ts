import type { QuizSession } from '../records';
import type { QuizState } from './quizStore';

/** The store keeps a completed session until `clearQuiz`; that one is not resumable. */
export function selectUnfinishedSession({ session, savedResultId }: QuizState): QuizSession | null {
  return savedResultId === null ? session : null;
}
