import { createRepository } from '../../features/records';
import { createMemoryStorage } from '../support/memoryStorage';
import { saveRecords } from '../support/recordFactories';

/** Returns the raw entries left by saving `records` and then each of `sessions` in order. */
export async function buildEntries({ records = [], sessions = [] }) {
  const storage = createMemoryStorage();
  const repository = createRepository(storage);
  await saveRecords(repository, records);
  for (const session of sessions) {
    await repository.saveSession(session);
  }
  return storage.dumpEntries();
}
