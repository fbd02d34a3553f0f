import type { QuizSession, Repository, Result } from '../../features/records';

interface InitialRecords {
  results?: Result[];
  inProgress?: QuizSession | null;
}

function getSortKey({ createdAt, sessionId, id }: Result) {
  return `${createdAt}/${sessionId}/${id}`;
}

/** An in-memory `Repository`. It passes the same contract suite as the real one. */
export function createMemoryRepository(initialRecords: InitialRecords = {}): Repository {
  const resultsById = new Map(initialRecords.results?.map((result) => [result.id, result]));
  let inProgress = initialRecords.inProgress ?? null;

  return {
    getInProgress: async () => inProgress,
    getResult: async (resultId) => resultsById.get(resultId) ?? null,

    async listResults({ limit = Infinity, olderThan } = {}) {
      return [...resultsById.values()]
        .filter((result) => !olderThan || getSortKey(result) < getSortKey(olderThan))
        .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1))
        .slice(0, limit);
    },

    async saveSession(session) {
      const isCompleted = [...resultsById.values()].some(
        ({ sessionId }) => sessionId === session.id,
      );
      inProgress = isCompleted ? null : session;
    },

    async saveResult(result, session) {
      resultsById.set(result.id, result);
      if (inProgress?.id === session.id) inProgress = null;
    },

    async deleteResult(resultId) {
      resultsById.delete(resultId);
    },

    async discardSessions() {
      inProgress = null;
    },

    async clearAll() {
      resultsById.clear();
      inProgress = null;
    },
  };
}
