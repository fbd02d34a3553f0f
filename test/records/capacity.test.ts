import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecords, buildSession } from '../../dev/sampleRecords';
import { HISTORY_PAGE_SIZE } from '../../features/history/historyStore';
import { launchStores } from './launchStores';
import { buildEntries } from './storedEntries';

const RESULT_COUNT = 1000;
const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const ANDROID_MAX_DATABASE_BYTES = 6 * 1024 * 1024;
const BROWSER_MAX_CHARACTER_COUNT = 5_200_000;
const SQLITE_PAGE_BYTES = 4096;
/** Covers the page header, the cell header and the record header. */
const SQLITE_ROW_OVERHEAD_BYTES = 48;
/** Covers the schema, Android's metadata table, interior pages and pointer maps. */
const SQLITE_FIXED_PAGE_COUNT = 16;

const records = buildRecords(RESULT_COUNT, 'thorough');
const sessions = [RESULT_COUNT, RESULT_COUNT + 1].map((index) =>
  buildSession({ index, mode: 'thorough', answerCount: 23 }),
);
let entries;

/** An upper bound: no two rows share a page, and the pages of the key index are half empty. */
function estimateDatabaseBytes() {
  let byteCount = SQLITE_FIXED_PAGE_COUNT * SQLITE_PAGE_BYTES;
  for (const [key, value] of Object.entries(entries)) {
    const rowBytes = Buffer.byteLength(key + value) + SQLITE_ROW_OVERHEAD_BYTES;
    const indexBytes = Buffer.byteLength(key) + SQLITE_ROW_OVERHEAD_BYTES;
    byteCount += Math.ceil(rowBytes / SQLITE_PAGE_BYTES) * SQLITE_PAGE_BYTES + 2 * indexBytes;
  }
  return byteCount;
}

beforeAll(async () => {
  entries = await buildEntries({ records, sessions });
});

describe('1,000 thorough results', () => {
  test("keep each value within Android's limit", () => {
    const valueSizes = Object.values(entries).map((value) => Buffer.byteLength(value));

    expect(Math.max(...valueSizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });

  test("fit Android's database, with SQLite's pages and index", () => {
    expect(estimateDatabaseBytes()).toBeLessThan(ANDROID_MAX_DATABASE_BYTES);
  });

  test("fit a browser's localStorage", () => {
    const characterCount = Object.entries(entries).flat().join('').length;

    expect(characterCount).toBeLessThan(BROWSER_MAX_CHARACTER_COUNT);
  });

  test('are all listed by paging, once each and newest first', async () => {
    const { historyStore } = await launchStores(createMemoryStorage(entries));

    await historyStore.getState().refreshResults();
    for (let pageIndex = 0; pageIndex < RESULT_COUNT / HISTORY_PAGE_SIZE; pageIndex += 1) {
      await historyStore.getState().loadNextPage();
    }

    const { results, hasNextPage } = historyStore.getState();
    expect(results.map(({ id }) => id)).toEqual(records.map(({ result }) => result.id));
    expect(hasNextPage).toBe(false);
  });

  test('are read one page at a time', async () => {
    const storage = createMemoryStorage(entries);
    const multiGet = jest.spyOn(storage, 'multiGet');

    const { historyStore } = await launchStores(storage);
    await historyStore.getState().refreshResults();

    expect(multiGet.mock.calls.flatMap(([keys]) => keys)).toHaveLength(HISTORY_PAGE_SIZE);
  });
});
