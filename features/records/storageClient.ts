import * as v from 'valibot';

import { StorageError } from './StorageError';
import { SCHEMA_VERSION_KEY } from './storageKeys';

/** The subset of async-storage that the app calls. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type StorageClient = ReturnType<typeof createStorageClient>;

/** Wraps `storage` so that a refused write is retried once and failures become `StorageError`s. */
export function createStorageClient(storage: KeyValueStorage) {
  let needsManifestFlush = false;

  /**
   * iOS lists its keys in a manifest file. After a failed write of that file, `setItem` of a value
   * over 1,024 characters succeeds without writing it again, so the value is lost at restart.
   * `setItem` of a short value always writes the manifest.
   */
  async function flushManifest() {
    const schemaVersion = await storage.getItem(SCHEMA_VERSION_KEY);
    if (schemaVersion !== null) await storage.setItem(SCHEMA_VERSION_KEY, schemaVersion);
    needsManifestFlush = false;
  }

  async function writeValue(key: string, value: string) {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      needsManifestFlush = true;
      throw error;
    }
    if (needsManifestFlush) await flushManifest();
  }

  return {
    readValue: (key: string) => runRead(`getItem("${key}")`, () => storage.getItem(key)),

    readEntries: (keys: string[]) =>
      runRead(`multiGet of ${keys.length} keys`, () => storage.multiGet(keys)),

    async listKeys(prefix: string) {
      const keys = await runRead('getAllKeys', () => storage.getAllKeys());
      return keys.filter((key) => key.startsWith(prefix));
    },

    writeJson: (key: string, value: unknown) =>
      runWrite('write', `setItem("${key}")`, () => writeValue(key, JSON.stringify(value))),

    removeKeys: (keys: string[]) =>
      runWrite('delete', `multiRemove of ${keys.length} keys`, () => storage.multiRemove(keys)),
  };
}

/** Parses the stored `json` of `key`. Throws a "damaged" error for bad syntax or a wrong shape. */
export function parseStoredJson<Value>(
  schema: v.GenericSchema<unknown, Value>,
  key: string,
  json: string,
): Value {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch (error) {
    throw new StorageError('damaged', `The value of key "${key}" is not a valid record`, error);
  }
}

async function runRead<Value>(callName: string, read: () => Promise<Value>): Promise<Value> {
  try {
    return await read();
  } catch (error) {
    throw new StorageError('read', `${callName} failed`, error);
  }
}

async function runWrite(
  kind: 'write' | 'delete',
  callName: string,
  write: () => Promise<void>,
): Promise<void> {
  try {
    await write().catch(() => write());
  } catch (error) {
    throw new StorageError(kind, `${callName} failed twice`, error);
  }
}
