import type { StorageClient } from './storageClient';
import { StorageError } from './StorageError';
import { SCHEMA_VERSION_KEY } from './storageKeys';

/** Must be idempotent: it runs again if the app is killed before the new version is written. */
export type Migration = (client: StorageClient) => Promise<void>;

/** The entry at index `i` converts format `i + 1` to format `i + 2`. */
export const MIGRATIONS: readonly Migration[] = [];

export function getSchemaVersion(migrations: readonly Migration[]): number {
  return migrations.length + 1;
}

/** Converts data of `storedVersion` to the current format. Writes nothing for an unknown one. */
export async function runMigrations(
  client: StorageClient,
  migrations: readonly Migration[],
  storedVersion: string,
): Promise<void> {
  let version = Number(storedVersion);
  if (!Number.isInteger(version) || version < 1 || version > getSchemaVersion(migrations)) {
    throw new StorageError('unknownVersion', `Unknown schemaVersion "${storedVersion}"`);
  }
  for (const migrate of migrations.slice(version - 1)) {
    try {
      await migrate(client);
      await client.writeJson(SCHEMA_VERSION_KEY, version + 1);
    } catch (error) {
      throw new StorageError('migration', `Migration from schemaVersion ${version} failed`, error);
    }
    version += 1;
  }
}
