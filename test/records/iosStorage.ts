import type { KeyValueStorage } from '../../features/records';

const MANIFEST_FILE = 'manifest.json';
const MAX_INLINE_LENGTH = 1024;

/**
 * A model of async-storage on iOS (RNCAsyncStorage.mm, version 2.2.0) that keeps its files in
 * `disk`. The manifest holds each short value, and null for a long one, which has its own file.
 * The in-memory manifest and cache change even when the write to `disk` fails.
 */
export async function openIosStorage(disk: KeyValueStorage): Promise<KeyValueStorage> {
  const manifestJson = await disk.getItem(MANIFEST_FILE);
  const manifest = new Map<string, string | null>(JSON.parse(manifestJson ?? '[]'));
  const cache = new Map<string, string>();

  function writeManifest() {
    return disk.setItem(MANIFEST_FILE, JSON.stringify([...manifest]));
  }

  async function getItem(key: string) {
    if (!manifest.has(key)) return null;
    return manifest.get(key) ?? cache.get(key) ?? disk.getItem(key);
  }

  async function removeValueFile(key: string) {
    if (manifest.get(key) !== null) return;
    await disk.multiRemove([key]);
    cache.delete(key);
  }

  return {
    getItem,
    getAllKeys: async () => [...manifest.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)] as const)),

    async setItem(key, value) {
      if (value.length <= MAX_INLINE_LENGTH) {
        await removeValueFile(key);
        manifest.set(key, value);
        await writeManifest();
        return;
      }
      cache.set(key, value);
      await disk.setItem(key, value);
      if (manifest.get(key) !== null) {
        manifest.set(key, null);
        await writeManifest();
      }
    },

    async multiRemove(keys) {
      const existingKeys = keys.filter((key) => manifest.has(key));
      for (const key of existingKeys) {
        await removeValueFile(key);
        manifest.delete(key);
      }
      if (existingKeys.length > 0) await writeManifest();
    },
  };
}
