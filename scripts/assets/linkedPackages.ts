import { execFileSync } from 'node:child_process';

import { listContainingPackages, type InstalledPackage } from './installedPackages';
import { PROJECT_ROOT, resolveProjectPath } from './projectFiles';

interface ExpoAutolinkingResult {
  modules: {
    projects?: { sourceDir: string }[];
    pods?: { podspecDir: string }[];
  }[];
}

interface ReactNativeAutolinkingResult {
  reactNativePath: string;
  dependencies: Record<string, { root: string }>;
}

function runAutolinking<Result>(command: string, platform: string): Result {
  const output = execFileSync(
    process.execPath,
    [
      resolveProjectPath('node_modules/expo/bin/autolinking'),
      command,
      '--platform',
      platform,
      '--json',
    ],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** Returns React Native and the packages that Expo's and React Native's autolinking link. */
export function listLinkedPackages(platform: 'android' | 'ios'): InstalledPackage[] {
  const expo = runAutolinking<ExpoAutolinkingResult>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const reactNative = runAutolinking<ReactNativeAutolinkingResult>('react-native-config', platform);

  const nativeSourcePaths = [
    reactNative.reactNativePath,
    ...Object.values(reactNative.dependencies).map(({ root }) => root),
    ...expo.modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...expo.modules.flatMap(({ pods = [] }) => pods.map(({ podspecDir }) => podspecDir)),
  ];
  return listContainingPackages(nativeSourcePaths);
}
