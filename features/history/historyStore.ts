import pLimit from 'p-limit';
import { createStore } from 'zustand';

import { type Repository, requireStorageError, type Result, type StorageError } from '../records';

export const HISTORY_PAGE_SIZE = 20;

interface HistoryDependencies {
  repository: Repository;
  onResultDeleted(): void;
  onAllCleared(): void;
}

export interface HistoryState {
  /** The pages loaded so far, newest first. Null before the first page. */
  results: Result[] | null;
  hasNextPage: boolean;
  /** The user chose to list the readable results after a "damaged" error. */
  skipDamaged: boolean;
  failure: { error: StorageError; retryOperation(): Promise<void> } | null;
  refreshResults(): Promise<void>;
  loadNextPage(): Promise<void>;
  loadReadableResults(): Promise<void>;
  deleteResult(resultId: string): Promise<void>;
  clearAll(): Promise<void>;
}

export function createHistoryStore({
  repository,
  onResultDeleted,
  onAllCleared,
}: HistoryDependencies) {
  const enqueue = pLimit(1);

  return createStore<HistoryState>((set, get) => {
    /** Runs operations one at a time, so that each sees the list left by the previous one. */
    async function runOperation(operation: () => Promise<void>): Promise<void> {
      set({ failure: null });
      try {
        await enqueue(operation);
      } catch (error) {
        const retryOperation = () => runOperation(operation);
        set({ failure: { error: requireStorageError(error), retryOperation } });
      }
    }

    async function readPage(olderThan?: Result) {
      const { skipDamaged } = get();
      const page = await repository.listResults({
        limit: HISTORY_PAGE_SIZE,
        olderThan,
        skipDamaged,
      });
      return { page, hasNextPage: page.length === HISTORY_PAGE_SIZE };
    }

    return {
      results: null,
      hasNextPage: false,
      skipDamaged: false,
      failure: null,

      refreshResults: () =>
        runOperation(async () => {
          const { page, hasNextPage } = await readPage();
          const { results } = get();
          const isUnchanged = page.every(({ id }, index) => id === results?.[index]?.id);
          // Keeping the later pages keeps the scroll position.
          if (!(hasNextPage && isUnchanged)) set({ results: page, hasNextPage });
        }),

      loadNextPage: () =>
        runOperation(async () => {
          const { results } = get();
          if (!results || !get().hasNextPage) return;
          const { page, hasNextPage } = await readPage(results.at(-1));
          set({ results: [...results, ...page], hasNextPage });
        }),

      loadReadableResults() {
        set({ skipDamaged: true });
        return get().refreshResults();
      },

      async deleteResult(resultId) {
        await runOperation(async () => {
          await repository.deleteResult(resultId);
          set({ results: get().results?.filter(({ id }) => id !== resultId) ?? null });
          onResultDeleted();
        });
        const { results, hasNextPage } = get();
        // An empty list cannot be scrolled to request the next page.
        if (results?.length === 0 && hasNextPage) await get().loadNextPage();
      },

      clearAll: () =>
        runOperation(async () => {
          await repository.clearAll();
          set({ results: [], hasNextPage: false, skipDamaged: false });
          onAllCleared();
        }),
    };
  });
}
