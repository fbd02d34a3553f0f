import type { KeyValueStorage } from '../features/records';

/** Delays every call to `storage` by `latencyMs`. */
export function createSlowStorage(storage: KeyValueStorage, latencyMs: number): KeyValueStorage {
  async function delayCall<Value>(call: () => Promise<Value>) {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return call();
  }

  return {
    getItem: (key) => delayCall(() => storage.getItem(key)),
    setItem: (key, value) => delayCall(() => storage.setItem(key, value)),
    getAllKeys: () => delayCall(() => storage.getAllKeys()),
    multiGet: (keys) => delayCall(() => storage.multiGet(keys)),
    multiRemove: (keys) => delayCall(() => storage.multiRemove(keys)),
  };
}
