import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { resolveProjectPath } from '../../scripts/assets/projectFiles';
import { runExpo } from '../../scripts/assets/runExpo';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'assets/icons'];

/** Generates android/ and ios/ in `outputDirectory`, leaving the repository unchanged. */
export function runPrebuild(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(resolveProjectPath(input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    resolveProjectPath('node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], outputDirectory);
}
