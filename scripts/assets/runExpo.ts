import { execFileSync } from 'node:child_process';

import { PROJECT_ROOT, resolveProjectPath } from './projectFiles';

/** Runs Expo's CLI in `projectDirectory` as `npm run expo` does. Throws on a non-zero exit code. */
export function runExpo(cliArguments: string[], projectDirectory = PROJECT_ROOT): void {
  execFileSync(
    process.execPath,
    [
      `--env-file=${resolveProjectPath('expo.env')}`,
      resolveProjectPath('node_modules/expo/bin/cli'),
      ...cliArguments,
    ],
    { cwd: projectDirectory, encoding: 'utf8', stdio: 'pipe' },
  );
}
