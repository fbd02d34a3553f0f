import { createFaultyStorage } from '../../dev/faultyStorage';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecords, buildSession } from '../../dev/sampleRecords';
import { answerQuestion, launchStores } from './launchStores';
import { buildEntries } from './storedEntries';

const records = buildRecords(3, 'thorough');
const results = records.map(({ result }) => result);
const sessions = [buildSession({ index: 3, answerCount: 7 })];

/** Refuses any write that would make the storage larger than `entries`. */
function createFullStorage(entries) {
  const storage = createMemoryStorage(entries);
  const maxLength = JSON.stringify(entries).length;
  return {
    ...storage,
    async setItem(key, value) {
      if (JSON.stringify({ ...storage.dumpEntries(), [key]: value }).length > maxLength) {
        throw new Error('Quota exceeded');
      }
      await storage.setItem(key, value);
    },
  };
}

describe('when the result does not fit', () => {
  let repository, quizStore, historyStore;

  beforeEach(async () => {
    const storage = createFullStorage(await buildEntries({ records, sessions }));
    ({ repository, quizStore, historyStore } = await launchStores(storage));
    await answerQuestion(quizStore);
  });

  test('the quiz reports a write error and stays resumable', async () => {
    expect(quizStore.getState().storageError.kind).toBe('write');
    expect(await repository.getInProgress()).toEqual(sessions[0]);
  });

  test('history lists every earlier result', async () => {
    await historyStore.getState().refreshResults();

    expect(historyStore.getState().results).toEqual(results);
  });

  test('the retry succeeds after a deletion', async () => {
    await historyStore.getState().deleteResult(results[2].id);
    await quizStore.getState().retryWrite();

    const storedIds = (await repository.listResults()).map(({ id }) => id);
    expect(storedIds).toEqual([quizStore.getState().savedResultId, results[0].id, results[1].id]);
  });
});

test('a result can be deleted while every setItem is refused', async () => {
  const storage = createFaultyStorage(
    createMemoryStorage(await buildEntries({ records, sessions })),
  );
  const { repository, quizStore, historyStore } = await launchStores(storage);
  storage.injectFault({ methods: ['setItem'] });
  await answerQuestion(quizStore);

  await historyStore.getState().deleteResult(results[0].id);

  expect(historyStore.getState().failure).toBeNull();
  expect(await repository.listResults()).toEqual(results.slice(1));
});
