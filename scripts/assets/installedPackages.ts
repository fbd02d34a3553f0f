import path from 'node:path';

import { dependencies } from '../../package.json';
import { resolveProjectPath } from './projectFiles';

export interface InstalledPackage {
  name: string;
  directory: string;
}

const PACKAGE_PATH_PATTERN = /^.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

function getContainingPackage(filePath: string): InstalledPackage {
  const [directory, name] = PACKAGE_PATH_PATTERN.exec(filePath.replaceAll(path.sep, '/')) ?? [];
  if (!directory || !name) {
    throw new Error(`filePath is not inside node_modules: ${filePath}`);
  }
  return { name, directory };
}

/** Returns the distinct npm packages that contain the absolute paths `filePaths`. */
export function listContainingPackages(filePaths: string[]): InstalledPackage[] {
  const packages = filePaths.map(getContainingPackage);
  return [...new Map(packages.map((entry) => [entry.directory, entry])).values()];
}

export function listRuntimeDependencies(): InstalledPackage[] {
  return Object.keys(dependencies).map((name) => ({
    name,
    directory: resolveProjectPath('node_modules', name),
  }));
}
