import { expect, test } from '@jest/globals';

import {
  listRuntimeDependencies,
  type InstalledPackage,
} from '../../scripts/assets/installedPackages';
import { listLinkedPackages } from '../../scripts/assets/linkedPackages';

// Before extending a list, review the package as docs/privacy.md describes.
const REVIEWED_NATIVE_PACKAGES = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@react-native-async-storage/async-storage',
  'expo',
  'expo-asset',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linear-gradient',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-sharing',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-system-ui',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

const REVIEWED_JAVASCRIPT_PACKAGES = [
  '@expo/metro-runtime',
  '@expo/vector-icons',
  '@react-navigation/bottom-tabs',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  'p-limit',
  'react',
  'react-dom',
  'react-error-boundary',
  'react-native-web',
  'valibot',
  'wanakana',
  'zustand',
];

function listNames(packages: InstalledPackage[]): string[] {
  return [...new Set(packages.map(({ name }) => name))].sort();
}

test('every runtime dependency is reviewed', () => {
  const remainingNames = listNames(listRuntimeDependencies()).filter(
    (name) => !REVIEWED_NATIVE_PACKAGES.includes(name),
  );

  expect(remainingNames).toEqual(REVIEWED_JAVASCRIPT_PACKAGES);
});

test('every linked native package is reviewed', () => {
  const linkedNames = listNames([...listLinkedPackages('android'), ...listLinkedPackages('ios')]);

  expect(linkedNames).toEqual(REVIEWED_NATIVE_PACKAGES);
});
