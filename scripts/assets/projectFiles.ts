import { readdirSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(PROJECT_ROOT, ...segments);
}

/**
 * Returns the absolute paths of the files under `directory` whose names end with `suffix`.
 * A relative `directory` is resolved against the project root.
 */
export function listFiles(directory: string, suffix = ''): string[] {
  return readdirSync(resolveProjectPath(directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(suffix))
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}
