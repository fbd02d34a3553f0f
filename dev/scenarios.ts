import { readBundledContent } from '../features/content';
import { createRepository, type Result } from '../features/records';
import { buildResultKey, SCHEMA_VERSION_KEY, SESSIONS_KEY } from '../features/records/storageKeys';
import type { Services } from '../shell/services';
import { createFaultyStorage } from './faultyStorage';
import { createMemoryStorage } from './memoryStorage';
import { buildRecord, buildRecords, buildStorageEntries } from './sampleRecords';
import { createSlowStorage } from './slowStorage';

const SHORT_HISTORY_LENGTH = 5;
const LONG_HISTORY_LENGTH = 1000;
const SLOW_STORAGE_LATENCY_MS = 1000;

async function createSampleStorage(resultCount = SHORT_HISTORY_LENGTH) {
  return createMemoryStorage(await buildStorageEntries(buildRecords(resultCount, 'thorough')));
}

/** Each scenario keeps its records in memory, so none touches the device's real storage. */
export const SCENARIOS = {
  'Long history': async () => ({
    repository: createRepository(await createSampleStorage(LONG_HISTORY_LENGTH)),
  }),

  'Slow storage': async () => ({
    repository: createRepository(
      createSlowStorage(await createSampleStorage(), SLOW_STORAGE_LATENCY_MS),
    ),
  }),

  'Failing reads': async () => {
    const storage = createFaultyStorage(await createSampleStorage());
    storage.injectFault({ methods: ['getItem'], failureCount: 2 });
    return { repository: createRepository(storage) };
  },

  'Failing writes': async () => {
    const storage = createFaultyStorage(await createSampleStorage());
    storage.injectFault({ methods: ['setItem'] });
    return { repository: createRepository(storage) };
  },

  'Damaged result': async () => {
    const storage = await createSampleStorage();
    await storage.setItem(buildResultKey(buildRecord().result), '{"result":');
    return { repository: createRepository(storage) };
  },

  'Damaged session': async () => {
    const storage = await createSampleStorage();
    await storage.setItem(SESSIONS_KEY, '{"inProgress":');
    return { repository: createRepository(storage) };
  },

  'Unknown schema version': async () => ({
    repository: createRepository(createMemoryStorage({ [SCHEMA_VERSION_KEY]: '999' })),
  }),

  'Failing migration': async () => ({
    repository: createRepository(await createSampleStorage(), [
      () => Promise.reject(new Error('Injected migration fault')),
    ]),
  }),

  'Broken content': async () => ({
    repository: createRepository(await createSampleStorage()),
    readContent: () => ({ ...readBundledContent(), questions: [] }),
  }),

  'Render error in History': async () => ({
    repository: {
      ...createRepository(createMemoryStorage()),
      listResults: async () => [{ id: 'result-without-fields' } as Result],
    },
  }),
} satisfies Record<string, () => Promise<Partial<Services> & Pick<Services, 'repository'>>>;
