import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listContainingPackages, type InstalledPackage } from './installedPackages';
import { listFiles, PROJECT_ROOT } from './projectFiles';
import { runExpo } from './runExpo';

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources;
}

/** Exports the production bundles and returns the packages that their source maps name. */
export function listBundledPackages(): InstalledPackage[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'shikaku-export-'));
  try {
    runExpo([
      'export',
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ]);
    const modulePaths = listFiles(outputDirectory, '.js.map')
      .flatMap(readSourcePaths)
      .filter((sourcePath) => sourcePath.startsWith('/node_modules/'))
      .map((sourcePath) => path.join(PROJECT_ROOT, sourcePath));
    if (modulePaths.length === 0) {
      throw new Error('The exported source maps name no file under /node_modules/.');
    }
    return listContainingPackages(modulePaths);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
