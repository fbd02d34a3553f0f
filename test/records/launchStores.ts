import { shippedContent } from '../../dev/sampleRecords';
import { createHistoryStore } from '../../features/history/historyStore';
import { createQuizStore } from '../../features/quiz/quizStore';
import { createRepository } from '../../features/records';

/** Deterministic services. Ids are `${idPrefix}-1`, `${idPrefix}-2` and so on. */
export function createQuizServices(repository, idPrefix = 'id') {
  let idCount = 0;
  return {
    repository,
    playHapticTick: jest.fn(),
    getCurrentTime: () => new Date('2027-06-01T00:00:00.000Z'),
    createId: () => `${idPrefix}-${++idCount}`,
  };
}

/** Creates the repository and both stores over `storage`, as a launch of the app does. */
export async function launchStores(storage, { content = shippedContent, idPrefix = 'id' } = {}) {
  const repository = createRepository(storage);
  const services = createQuizServices(repository, idPrefix);
  const quizStore = createQuizStore(services, content, await repository.getInProgress());
  const historyStore = createHistoryStore({
    repository,
    onResultDeleted: jest.fn(),
    onAllCleared: quizStore.getState().clearQuiz,
  });
  return { repository, quizStore, historyStore };
}

/** Answers the current, unanswered question with its first option. */
export function answerQuestion(quizStore) {
  const { question, answerBinary, toggleTag, submitSelection } = quizStore.getState();
  const optionId = question.options[0].id;
  if (question.kind === 'binary') return answerBinary(optionId);
  toggleTag(optionId);
  return submitSelection();
}

export async function answerQuestions(quizStore, answerCount) {
  for (let index = 0; index < answerCount; index += 1) {
    await answerQuestion(quizStore);
  }
}
