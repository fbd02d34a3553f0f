import { createMemoryStorage } from '../../dev/memoryStorage';
import { answerQuestions, launchStores } from './launchStores';

let firstTab, secondTab;

beforeEach(async () => {
  const storage = createMemoryStorage();
  firstTab = await launchStores(storage, { idPrefix: 'first' });
  secondTab = await launchStores(storage, { idPrefix: 'second' });
  await firstTab.quizStore.getState().startQuiz('quick');
  await secondTab.quizStore.getState().startQuiz('quick');
});

test('two tabs that finish concurrently keep both results', async () => {
  await Promise.all([
    answerQuestions(firstTab.quizStore, 8),
    answerQuestions(secondTab.quizStore, 8),
  ]);

  const results = await firstTab.repository.listResults();

  expect(results.map(({ id }) => id).sort()).toEqual(['first-2', 'second-2']);
  expect(await firstTab.repository.getInProgress()).toBeNull();
});

test('the quiz that was answered last is the resumable one', async () => {
  await answerQuestions(secondTab.quizStore, 2);
  await answerQuestions(firstTab.quizStore, 3);

  expect(await secondTab.repository.getInProgress()).toEqual(firstTab.quizStore.getState().session);
});

test('a save in one tab does not restore a result deleted in the other', async () => {
  await answerQuestions(firstTab.quizStore, 8);
  await secondTab.historyStore.getState().refreshResults();
  await firstTab.historyStore.getState().deleteResult('first-2');

  await answerQuestions(secondTab.quizStore, 8);

  expect(await firstTab.repository.listResults()).toMatchObject([{ id: 'second-2' }]);
});
