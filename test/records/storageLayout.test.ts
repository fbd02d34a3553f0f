import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecord, buildSession } from '../../dev/sampleRecords';
import { createRepository } from '../../features/records';
import { buildResultKey, SESSIONS_KEY } from '../../features/records/storageKeys';
import { buildEntries } from './storedEntries';

const record = buildRecord({ index: 0 });
/** What a kill between the two writes of `saveResult` leaves in the `sessions` key. */
const staleSession = buildSession({ index: 0, answerCount: 7 });
const [firstSession, secondSession, thirdSession] = [1, 2, 3].map((index) =>
  buildSession({ index, answerCount: 2 }),
);

test('one key holds a result and its completed session', async () => {
  const storage = createMemoryStorage(await buildEntries({ sessions: [staleSession] }));
  const { result, session } = record;

  await createRepository(storage).saveResult(result, session);

  expect(storage.dumpEntries()).toEqual({
    'shikaku-doubutsu/schemaVersion': '1',
    [`shikaku-doubutsu/result/${result.createdAt}/${session.id}/${result.id}`]:
      JSON.stringify(record),
  });
});

test('only the latest abandoned session is kept', async () => {
  const entries = await buildEntries({ sessions: [firstSession, secondSession, thirdSession] });

  expect(JSON.parse(entries[SESSIONS_KEY])).toEqual({
    inProgress: thirdSession,
    abandoned: { ...secondSession, status: 'abandoned' },
  });
});

test('a session with a result is never marked abandoned', async () => {
  const sessions = [firstSession, staleSession, secondSession];

  const entries = await buildEntries({ records: [record], sessions });

  expect(JSON.parse(entries[SESSIONS_KEY]).abandoned.id).toBe(firstSession.id);
});

test.each([
  ['in progress', [firstSession, staleSession]],
  ['abandoned', [staleSession, firstSession]],
])('deleteResult removes a stale copy of its session that is %s', async (_status, sessions) => {
  const storage = createMemoryStorage({
    ...(await buildEntries({ sessions })),
    [buildResultKey(record.result)]: JSON.stringify(record),
  });

  await createRepository(storage).deleteResult(record.result.id);

  const storedText = JSON.stringify(storage.dumpEntries());
  expect(storedText).not.toContain(staleSession.id);
  expect(storedText).toContain(firstSession.id);
});

test.each([
  ['getInProgress', (repository) => repository.getInProgress()],
  ['getResult', (repository) => repository.getResult('unknown')],
  ['listResults', (repository) => repository.listResults()],
  ['deleteResult', (repository) => repository.deleteResult('unknown')],
  ['clearAll', (repository) => repository.clearAll()],
])('%s writes nothing to empty storage', async (_name, runOperation) => {
  const storage = createMemoryStorage();

  await runOperation(createRepository(storage));

  expect(storage.dumpEntries()).toEqual({});
});
