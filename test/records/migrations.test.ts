import { createFaultyStorage } from '../../dev/faultyStorage';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecord, buildSession } from '../../dev/sampleRecords';
import { createRepository } from '../../features/records';
import { SCHEMA_VERSION_KEY } from '../../features/records/storageKeys';
import { buildEntries } from './storedEntries';

const record = buildRecord();
const rejectMigration = () => Promise.reject(new Error('Injected migration failure'));
let storage;

beforeEach(async () => {
  storage = createMemoryStorage(await buildEntries({ records: [record] }));
});

test('migrations run once each, in order', async () => {
  const sourceVersions = [];
  const recordVersion = async (client) => {
    sourceVersions.push(await client.readValue(SCHEMA_VERSION_KEY));
  };
  const repository = createRepository(storage, [recordVersion, recordVersion]);

  await Promise.all([repository.getInProgress(), repository.listResults()]);

  expect(sourceVersions).toEqual(['1', '2']);
  expect(await storage.getItem(SCHEMA_VERSION_KEY)).toBe('3');
});

test('a fresh install starts at the current version without migrating', async () => {
  const emptyStorage = createMemoryStorage();

  await createRepository(emptyStorage, [rejectMigration]).saveSession(buildSession());

  expect(await emptyStorage.getItem(SCHEMA_VERSION_KEY)).toBe('2');
});

test('a failed migration rejects a write and changes nothing', async () => {
  const expectedEntries = storage.dumpEntries();
  const repository = createRepository(storage, [rejectMigration]);

  await expect(repository.saveSession(buildSession())).rejects.toMatchObject({ kind: 'migration' });
  expect(storage.dumpEntries()).toEqual(expectedEntries);
});

test('a retry continues from the migration that failed', async () => {
  const firstMigration = jest.fn();
  const secondMigration = jest.fn().mockImplementationOnce(rejectMigration);
  const repository = createRepository(storage, [firstMigration, secondMigration]);
  await expect(repository.listResults()).rejects.toMatchObject({ kind: 'migration' });

  expect(await repository.listResults()).toEqual([record.result]);
  expect(firstMigration).toHaveBeenCalledTimes(1);
  expect(secondMigration).toHaveBeenCalledTimes(2);
});

test('a migration runs again when its version was not written', async () => {
  const migration = jest.fn();
  const faultyStorage = createFaultyStorage(storage);
  faultyStorage.injectFault({ methods: ['setItem'] });
  const interruptedRead = createRepository(faultyStorage, [migration]).listResults();
  await expect(interruptedRead).rejects.toMatchObject({ kind: 'migration' });

  await createRepository(storage, [migration]).listResults();

  expect(migration).toHaveBeenCalledTimes(2);
});

test('a reset recovers from a migration that always fails', async () => {
  const repository = createRepository(storage, [rejectMigration]);

  await repository.clearAll();

  expect(await repository.listResults()).toEqual([]);
});
