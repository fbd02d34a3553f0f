import type { Question } from '../content';
import { getAnsweredOptionIds, isValidSelection } from '../diagnosis';
import type { QuizSession } from '../records';

/**
 * Fits a stored `session` to the current `questions`, which an app update may have changed.
 * Drops invalid answers and moves `currentIndex` back to the first unanswered question.
 */
export function reconcileSession(session: QuizSession, questions: Question[]): QuizSession {
  const answers = session.answers.filter(({ questionId, optionIds }) => {
    const question = questions.find(({ id }) => id === questionId);
    return question !== undefined && isValidSelection(question, optionIds);
  });
  const firstUnansweredIndex = questions.findIndex(
    (question) => getAnsweredOptionIds(question, answers).length === 0,
  );
  const maxIndex = firstUnansweredIndex === -1 ? questions.length - 1 : firstUnansweredIndex;
  return { ...session, answers, currentIndex: Math.min(session.currentIndex, maxIndex) };
}
