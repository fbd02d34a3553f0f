import { createMemoryStorage } from '../../dev/memoryStorage';
import { createRepository } from '../../features/records';
import formatOneEntries from '../fixtures/storage-format-1.json';
import { launchStores } from './launchStores';

// The fixture is what installed apps hold. If a test here fails, add a migration: never edit it.

const storedSessions = JSON.parse(formatOneEntries['shikaku-doubutsu/sessions']);
const storedResults = Object.entries(formatOneEntries)
  .filter(([key]) => key.startsWith('shikaku-doubutsu/result/'))
  .map(([, json]) => JSON.parse(json).result)
  .reverse();
let storage, repository;

beforeEach(() => {
  storage = createMemoryStorage(formatOneEntries);
  repository = createRepository(storage);
});

test('the fixture holds a tie, both modes and both kinds of session', () => {
  expect(storedResults).toMatchObject([
    { mode: 'quick', typeId: 'owl', snapshot: { tiedAnimals: ['ネコ'] } },
    { mode: 'thorough', typeId: 'hawk', subtypeId: 'hawk-bee', fitPercent: 51 },
    { mode: 'quick', typeId: 'panda', subtypeId: null, fitPercent: null },
  ]);
  expect(storedSessions).toMatchObject({
    inProgress: { status: 'inProgress', currentIndex: 9 },
    abandoned: { status: 'abandoned', currentIndex: 3 },
  });
});

test('every result is listed with every field', async () => {
  expect(await repository.listResults()).toMatchObject(storedResults);
});

test.each(storedResults)('the $typeId result opens by id', async (result) => {
  expect(await repository.getResult(result.id)).toMatchObject(result);
});

test('the session in progress keeps every answer', async () => {
  expect(await repository.getInProgress()).toMatchObject(storedSessions.inProgress);
});

test('the session in progress resumes on the shipped content', async () => {
  const { quizStore } = await launchStores(storage);

  expect(quizStore.getState().session.id).toBe(storedSessions.inProgress.id);
  expect(quizStore.getState().question).not.toBeNull();
});

test('the abandoned session survives a write', async () => {
  await repository.saveSession(await repository.getInProgress());

  const { abandoned } = JSON.parse(await storage.getItem('shikaku-doubutsu/sessions'));
  expect(abandoned).toMatchObject(storedSessions.abandoned);
});
