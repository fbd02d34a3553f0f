import {
  type Result,
  storedResultSchema,
  type StoredSessions,
  storedSessionsSchema,
} from './recordSchemas';
import type { Repository } from './repository';
import { parseStoredJson, type StorageClient } from './storageClient';
import {
  buildResultKey,
  hasResultId,
  hasSessionId,
  KEY_PREFIX,
  RESULT_KEY_PREFIX,
  SCHEMA_VERSION_KEY,
  SESSIONS_KEY,
} from './storageKeys';

/** Maps records to keys. Writes are ordered so that a kill between any two loses nothing. */
export function createRecordAccess(client: StorageClient): Repository {
  /**
   * Result keys whose `removeSession` has not yet succeeded. Tracked in memory, because after a
   * failed write iOS serves the new value from its cache while the file is stale.
   */
  const pendingCleanupKeys = new Set<string>();

  async function readSessions(): Promise<StoredSessions> {
    const json = await client.readValue(SESSIONS_KEY);
    return json === null
      ? { inProgress: null, abandoned: null }
      : parseStoredJson(storedSessionsSchema, SESSIONS_KEY, json);
  }

  /** Removes the session of the result at `resultKey` from the `sessions` key. */
  async function removeSession(resultKey: string) {
    const stored = await readSessions();
    const isTarget = (id: string | undefined) => id !== undefined && hasSessionId(resultKey, id);
    const isStored = isTarget(stored.inProgress?.id) || isTarget(stored.abandoned?.id);
    if (!isStored && !pendingCleanupKeys.has(resultKey)) return;
    pendingCleanupKeys.add(resultKey);
    const inProgress = isTarget(stored.inProgress?.id) ? null : stored.inProgress;
    const abandoned = isTarget(stored.abandoned?.id) ? null : stored.abandoned;
    if (inProgress || abandoned) {
      await client.writeJson(SESSIONS_KEY, { inProgress, abandoned });
    } else {
      await client.removeKeys([SESSIONS_KEY]);
    }
    pendingCleanupKeys.delete(resultKey);
  }

  /** A session with a result is completed, whatever the `sessions` key still says. */
  async function isCompleted(sessionId: string) {
    const resultKeys = await client.listKeys(RESULT_KEY_PREFIX);
    return resultKeys.some((key) => hasSessionId(key, sessionId));
  }

  async function findResultKey(resultId: string) {
    const resultKeys = await client.listKeys(RESULT_KEY_PREFIX);
    return resultKeys.find((key) => hasResultId(key, resultId));
  }

  async function readResults(keys: string[], skipDamaged: boolean): Promise<Result[]> {
    const results: Result[] = [];
    for (const [key, json] of await client.readEntries(keys)) {
      if (json === null) continue;
      try {
        results.push(parseStoredJson(storedResultSchema, key, json).result);
      } catch (error) {
        if (!skipDamaged) throw error;
      }
    }
    return results;
  }

  return {
    async getInProgress() {
      const { inProgress } = await readSessions();
      if (!inProgress) return null;
      return (await isCompleted(inProgress.id)) ? null : inProgress;
    },

    async saveSession(session) {
      const { inProgress, abandoned } = await readSessions();
      const isAbandoning =
        inProgress !== null && inProgress.id !== session.id && !(await isCompleted(inProgress.id));
      const sessions: StoredSessions = {
        inProgress: session,
        abandoned: isAbandoning ? { ...inProgress, status: 'abandoned' } : abandoned,
      };
      await client.writeJson(SESSIONS_KEY, sessions);
    },

    async saveResult(result, session) {
      const resultKey = buildResultKey(result);
      await client.writeJson(resultKey, { result, session });
      try {
        await removeSession(resultKey);
      } catch {
        // The result is stored, so the save has succeeded. deleteResult repeats this cleanup.
      }
    },

    async getResult(resultId) {
      const resultKey = await findResultKey(resultId);
      if (!resultKey) return null;
      const [result] = await readResults([resultKey], false);
      return result ?? null;
    },

    async listResults({ limit = Infinity, olderThan, skipDamaged = false } = {}) {
      const cursorKey = olderThan && buildResultKey(olderThan);
      const unreadKeys = (await client.listKeys(RESULT_KEY_PREFIX))
        .filter((key) => !cursorKey || key < cursorKey)
        .sort()
        .reverse();
      const results: Result[] = [];
      // Repeats only to refill the page after skipped records.
      while (results.length < limit && unreadKeys.length > 0) {
        const pageKeys = unreadKeys.splice(0, limit - results.length);
        results.push(...(await readResults(pageKeys, skipDamaged)));
      }
      return results;
    },

    async deleteResult(resultId) {
      const resultKey = await findResultKey(resultId);
      if (!resultKey) return;
      // Session first: without its result, a stale session would become resumable again.
      await removeSession(resultKey);
      await client.removeKeys([resultKey]);
    },

    discardSessions: () => client.removeKeys([SESSIONS_KEY]),

    async clearAll() {
      // Sessions first, as in deleteResult. The version goes last, so no record outlives it.
      await client.removeKeys([SESSIONS_KEY]);
      const keys = await client.listKeys(KEY_PREFIX);
      await client.removeKeys(keys.filter((key) => key !== SCHEMA_VERSION_KEY));
      await client.removeKeys([SCHEMA_VERSION_KEY]);
    },
  };
}
