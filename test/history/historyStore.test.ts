import { createFaultyStorage } from '../../dev/faultyStorage';
import { createMemoryStorage } from '../../dev/memoryStorage';
import { buildRecord, buildRecords, saveRecords } from '../../dev/sampleRecords';
import { createHistoryStore, HISTORY_PAGE_SIZE } from '../../features/history/historyStore';
import { createRepository } from '../../features/records';
import { buildResultKey } from '../../features/records/storageKeys';

const records = buildRecords(2 * HISTORY_PAGE_SIZE + 5);
const results = records.map(({ result }) => result);
const firstPage = results.slice(0, HISTORY_PAGE_SIZE);
const firstTwoPages = results.slice(0, 2 * HISTORY_PAGE_SIZE);

let storage, repository, store, actions, onResultDeleted, onAllCleared;

beforeEach(async () => {
  storage = createFaultyStorage(createMemoryStorage());
  repository = createRepository(storage);
  await saveRecords(repository, records);
  onResultDeleted = jest.fn();
  onAllCleared = jest.fn();
  store = createHistoryStore({ repository, onResultDeleted, onAllCleared });
  actions = store.getState();
});

describe('the first page', () => {
  test('is null until it is read', async () => {
    const refreshing = actions.refreshResults();
    expect(store.getState().results).toBeNull();

    await refreshing;
    expect(store.getState()).toMatchObject({ results: firstPage, hasNextPage: true });
  });

  test('is empty when nothing is stored', async () => {
    await repository.clearAll();

    await actions.refreshResults();

    expect(store.getState()).toMatchObject({ results: [], hasNextPage: false });
  });

  test('reports a failed read instead of an empty list', async () => {
    storage.injectFault();

    await actions.refreshResults();

    expect(store.getState().results).toBeNull();
    expect(store.getState().failure.error.kind).toBe('read');
  });
});

describe('loadNextPage', () => {
  beforeEach(() => actions.refreshResults());

  test('concurrent calls append each page once and stop at the end', async () => {
    await Promise.all([actions.loadNextPage(), actions.loadNextPage(), actions.loadNextPage()]);

    expect(store.getState()).toMatchObject({ results, hasNextPage: false });
  });

  test('a retry appends the page that failed', async () => {
    storage.injectFault({ failureCount: 1 });
    await actions.loadNextPage();

    await store.getState().failure.retryOperation();

    expect(store.getState()).toMatchObject({ results: firstTwoPages, failure: null });
  });

  test('skips nothing after the last loaded result is deleted', async () => {
    const deletedId = firstPage.at(-1).id;

    await Promise.all([actions.deleteResult(deletedId), actions.loadNextPage()]);

    expect(store.getState().results).toEqual(firstTwoPages.filter(({ id }) => id !== deletedId));
  });
});

describe('refreshResults with two pages loaded', () => {
  beforeEach(async () => {
    await actions.refreshResults();
    await actions.loadNextPage();
  });

  test('keeps both when nothing has changed', async () => {
    await actions.refreshResults();

    expect(store.getState().results).toEqual(firstTwoPages);
  });

  test('lists a new result first', async () => {
    const newRecord = buildRecord({ index: records.length });
    await saveRecords(repository, [newRecord]);

    await actions.refreshResults();

    expect(store.getState().results.slice(0, 2)).toEqual([newRecord.result, results[0]]);
  });
});

describe('deleteResult', () => {
  beforeEach(() => actions.refreshResults());

  test('removes the result and calls onResultDeleted', async () => {
    await actions.deleteResult(results[0].id);

    expect(store.getState().results).toEqual(firstPage.slice(1));
    expect(await repository.getResult(results[0].id)).toBeNull();
    expect(onResultDeleted).toHaveBeenCalledTimes(1);
  });

  test('keeps the result listed when the removal fails', async () => {
    storage.injectFault({ methods: ['multiRemove'] });

    await actions.deleteResult(results[0].id);

    expect(store.getState().results).toEqual(firstPage);
    expect(store.getState().failure.error.kind).toBe('delete');
    expect(onResultDeleted).not.toHaveBeenCalled();
  });

  test('lists the next page once every loaded result is deleted', async () => {
    await Promise.all(firstPage.map(({ id }) => actions.deleteResult(id)));

    expect(store.getState().results).toEqual(firstTwoPages.slice(HISTORY_PAGE_SIZE));
  });
});

describe('clearAll', () => {
  beforeEach(() => actions.refreshResults());

  test('removes unloaded results too and calls onAllCleared', async () => {
    await actions.clearAll();

    expect(store.getState()).toMatchObject({ results: [], hasNextPage: false });
    expect(await repository.listResults()).toEqual([]);
    expect(onAllCleared).toHaveBeenCalledTimes(1);
  });

  test('does not call onAllCleared when the removal fails', async () => {
    storage.injectFault({ methods: ['multiRemove'] });

    await actions.clearAll();

    expect(store.getState().failure.error.kind).toBe('delete');
    expect(onAllCleared).not.toHaveBeenCalled();
  });
});

describe('with the newest and the oldest result damaged', () => {
  beforeEach(async () => {
    await storage.setItem(buildResultKey(results[0]), '{');
    await storage.setItem(buildResultKey(results.at(-1)), '{');
  });

  test('refreshResults reports the damage', async () => {
    await actions.refreshResults();

    expect(store.getState().failure.error.kind).toBe('damaged');
  });

  test('loadReadableResults omits them from every page', async () => {
    await actions.loadReadableResults();
    await actions.loadNextPage();
    await actions.loadNextPage();

    expect(store.getState()).toMatchObject({ results: results.slice(1, -1), failure: null });
  });

  test('clearAll resets skipDamaged', async () => {
    await actions.loadReadableResults();

    await actions.clearAll();

    expect(store.getState().skipDamaged).toBe(false);
  });
});
