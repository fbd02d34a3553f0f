import { createMemoryStorage } from '../../dev/memoryStorage';
import { saveRecords } from '../../dev/sampleRecords';
import { createRepository } from '../../features/records';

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
