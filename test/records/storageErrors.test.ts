import { createFaultyStorage } from '../../dev/faultyStorage';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecord, buildRecords, buildSession } from '../../dev/sampleRecords';
import { createRepository, requireStorageError } from '../../features/records';
import {
  buildResultKey,
  SCHEMA_VERSION_KEY,
  SESSIONS_KEY,
} from '../../features/records/storageKeys';
import { buildEntries } from './storedEntries';

const records = buildRecords(3);
const [newest, middle, oldest] = records;
const middleKey = buildResultKey(middle.result);
const session = buildSession({ index: 3, answerCount: 7 });
const unsaved = buildRecord({ index: 3 });

const VERSIONED_OPERATIONS = [
  ['getInProgress', (repository) => repository.getInProgress()],
  ['getResult', (repository) => repository.getResult(middle.result.id)],
  ['listResults', (repository) => repository.listResults()],
  ['saveSession', (repository) => repository.saveSession(buildSession({ index: 4 }))],
  ['saveResult', (repository) => repository.saveResult(unsaved.result, unsaved.session)],
  ['deleteResult', (repository) => repository.deleteResult(middle.result.id)],
];

async function openRepository(replacedEntries = {}) {
  const entries = { ...(await buildEntries({ records, sessions: [session] })), ...replacedEntries };
  const disk = createMemoryStorage(entries);
  const storage = createFaultyStorage(disk);
  return { entries, disk, storage, repository: createRepository(storage) };
}

describe('a failed read', () => {
  test.each(VERSIONED_OPERATIONS)('rejects %s without writing', async (_name, runOperation) => {
    const { entries, disk, storage, repository } = await openRepository();
    storage.injectFault({ methods: ['getItem', 'getAllKeys', 'multiGet'] });

    await expect(runOperation(repository)).rejects.toMatchObject({ kind: 'read' });
    expect(disk.dumpEntries()).toEqual(entries);
  });

  test.each(['getAllKeys', 'multiGet'])('in %s is not hidden by skipDamaged', async (method) => {
    const { storage, repository } = await openRepository();
    storage.injectFault({ methods: [method] });

    await expect(repository.listResults({ skipDamaged: true })).rejects.toMatchObject({
      kind: 'read',
    });
  });

  test('does not block the next call', async () => {
    const { storage, repository } = await openRepository();
    storage.injectFault({ failureCount: 1 });

    const outcomes = await Promise.allSettled([
      repository.getInProgress(),
      repository.getInProgress(),
    ]);

    expect(outcomes).toMatchObject([{ status: 'rejected' }, { value: session }]);
  });
});

describe.each([
  ['setItem', (repository) => repository.saveResult(unsaved.result, unsaved.session), 4, 'write'],
  ['multiRemove', (repository) => repository.deleteResult(middle.result.id), 2, 'delete'],
])('a refused %s', (method, runOperation, expectedResultCount, expectedKind) => {
  test('succeeds on the automatic retry', async () => {
    const { storage, repository } = await openRepository();
    storage.injectFault({ methods: [method], failureCount: 1 });

    await runOperation(repository);

    expect(await repository.listResults()).toHaveLength(expectedResultCount);
  });

  test('is reported after exactly two attempts', async () => {
    const { entries, disk, storage, repository } = await openRepository();
    storage.injectFault({ methods: [method] });

    await expect(runOperation(repository)).rejects.toMatchObject({ kind: expectedKind });
    expect(storage.calls.filter((name) => name === method)).toHaveLength(2);
    expect(disk.dumpEntries()).toEqual(entries);
  });
});

describe.each([
  ['truncated JSON', '{"inProgress":{"id'],
  ['an empty string', ''],
  ['null', 'null'],
  ['an array', '[]'],
  [
    'a negative index',
    JSON.stringify({ inProgress: { ...session, currentIndex: -1 }, abandoned: null }),
  ],
])('a sessions value with %s', (_name, json) => {
  test('rejects getInProgress', async () => {
    const { repository } = await openRepository({ [SESSIONS_KEY]: json });

    await expect(repository.getInProgress()).rejects.toMatchObject({ kind: 'damaged' });
  });

  test('is not overwritten by any operation', async () => {
    const { disk, repository } = await openRepository({ [SESSIONS_KEY]: json });

    await Promise.allSettled(
      VERSIONED_OPERATIONS.map(([, runOperation]) => runOperation(repository)),
    );

    expect(await disk.getItem(SESSIONS_KEY)).toBe(json);
  });
});

describe.each([
  ['truncated JSON', JSON.stringify(middle).slice(0, -1)],
  ['no session', JSON.stringify({ result: middle.result })],
  ['an unknown typeId', JSON.stringify({ ...middle, result: { ...middle.result, typeId: 'fox' } })],
  ['a fit over 100', JSON.stringify({ ...middle, result: { ...middle.result, fitPercent: 101 } })],
])('a result value with %s', (_name, json) => {
  test('rejects the calls that read it', async () => {
    const { repository } = await openRepository({ [middleKey]: json });

    await expect(repository.listResults()).rejects.toMatchObject({ kind: 'damaged' });
    await expect(repository.getResult(middle.result.id)).rejects.toMatchObject({ kind: 'damaged' });
  });

  test('is left out of a full page by skipDamaged, and stays stored', async () => {
    const { entries, disk, repository } = await openRepository({ [middleKey]: json });

    const page = await repository.listResults({ limit: 2, skipDamaged: true });

    expect(page).toEqual([newest.result, oldest.result]);
    expect(disk.dumpEntries()).toEqual(entries);
  });
});

describe.each(['2', '0', '1.5', 'one', ''])('the unknown schema version "%s"', (version) => {
  test.each(VERSIONED_OPERATIONS)('rejects %s without writing', async (_name, runOperation) => {
    const { entries, disk, repository } = await openRepository({ [SCHEMA_VERSION_KEY]: version });

    await expect(runOperation(repository)).rejects.toMatchObject({ kind: 'unknownVersion' });
    expect(disk.dumpEntries()).toEqual(entries);
  });
});

describe('a reset', () => {
  test.each([
    ['damaged sessions', { [SESSIONS_KEY]: '{' }],
    ['a damaged result', { [middleKey]: '{' }],
    ['a newer format', { [SCHEMA_VERSION_KEY]: '9', 'shikaku-doubutsu/bookmarks': '[]' }],
  ])('clears storage with %s', async (_name, replacedEntries) => {
    const { disk, repository } = await openRepository(replacedEntries);

    await repository.clearAll();

    expect(disk.dumpEntries()).toEqual({});
  });

  test('keeps the keys of other owners', async () => {
    const foreignEntries = { sessions: '[]', 'shikaku-doubutsu-2/sessions': '{}' };
    const { disk, repository } = await openRepository(foreignEntries);

    await repository.clearAll();

    expect(disk.dumpEntries()).toEqual(foreignEntries);
  });
});

test('requireStorageError rethrows a programming error', () => {
  expect(() => requireStorageError(new TypeError('value is undefined'))).toThrow(TypeError);
});
