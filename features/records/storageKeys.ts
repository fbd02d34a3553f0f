import type { Result } from './recordSchemas';

export const KEY_PREFIX = 'shikaku-doubutsu/';
export const SCHEMA_VERSION_KEY = `${KEY_PREFIX}schemaVersion`;
export const SESSIONS_KEY = `${KEY_PREFIX}sessions`;
export const RESULT_KEY_PREFIX = `${KEY_PREFIX}result/`;

/** The key holds the time and both ids, so sorting, paging and lookups need not read values. */
export function buildResultKey({ createdAt, sessionId, id }: Result): string {
  return `${RESULT_KEY_PREFIX}${createdAt}/${sessionId}/${id}`;
}

export function hasResultId(resultKey: string, resultId: string): boolean {
  return resultKey.endsWith(`/${resultId}`);
}

export function hasSessionId(resultKey: string, sessionId: string): boolean {
  return resultKey.includes(`/${sessionId}/`);
}
