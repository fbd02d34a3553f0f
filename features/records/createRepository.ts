import pLimit from 'p-limit';

import { getSchemaVersion, type Migration, MIGRATIONS, runMigrations } from './migrations';
import { createRecordAccess } from './recordAccess';
import type { Repository } from './repository';
import { createStorageClient, type KeyValueStorage } from './storageClient';
import { SCHEMA_VERSION_KEY } from './storageKeys';

/** Runs record operations one at a time, each after a schema version check. */
export function createRepository(
  storage: KeyValueStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Repository {
  const client = createStorageClient(storage);
  const records = createRecordAccess(client);
  const enqueue = pLimit(1);

  function enqueueVersioned<Value>(
    access: 'read' | 'write' | 'delete',
    operation: () => Promise<Value>,
  ) {
    return enqueue(async () => {
      const storedVersion = await client.readValue(SCHEMA_VERSION_KEY);
      if (storedVersion !== null) {
        await runMigrations(client, migrations, storedVersion);
      } else if (access === 'write') {
        await client.writeJson(SCHEMA_VERSION_KEY, getSchemaVersion(migrations));
      }
      return operation();
    });
  }

  return {
    getInProgress: () => enqueueVersioned('read', () => records.getInProgress()),
    getResult: (resultId) => enqueueVersioned('read', () => records.getResult(resultId)),
    listResults: (options) => enqueueVersioned('read', () => records.listResults(options)),
    saveSession: (session) => enqueueVersioned('write', () => records.saveSession(session)),
    saveResult: (result, session) =>
      enqueueVersioned('write', () => records.saveResult(result, session)),
    deleteResult: (resultId) => enqueueVersioned('delete', () => records.deleteResult(resultId)),
    discardSessions: () => enqueueVersioned('delete', () => records.discardSessions()),
    clearAll: () => enqueue(() => records.clearAll()),
  };
}
