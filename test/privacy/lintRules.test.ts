import { expect, test } from '@jest/globals';
import { Linter } from 'eslint';

import eslintConfig from '../../eslint.config';
import { PROJECT_ROOT, resolveProjectPath } from '../../scripts/assets/projectFiles';

const NETWORK_ERROR = expect.stringContaining('Shipped code must not use the network');
const HERMES_ERROR = expect.stringContaining('Hermes does not implement this API');

function listLintErrors(sourceCode: string, filePath = 'features/quiz/Sample.tsx'): string[] {
  return new Linter({ cwd: PROJECT_ROOT })
    .verify(sourceCode, eslintConfig, resolveProjectPath(filePath))
    .filter(({ severity }) => severity === 2)
    .map(({ message }) => message);
}

test.each([
  'fetch(url);',
  'globalThis.fetch(url);',
  'const { fetch: request } = window;',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new WebTransport(url);',
  'new EventSource(url);',
  'new RTCPeerConnection();',
  'navigator.sendBeacon(url);',
  'window.open(url);',
  'File.downloadFileAsync(url, directory);',
  'File.createDownloadTask(url, directory);',
  'file.upload(url);',
  'file.createUploadTask(url);',
  "import { fetch } from 'expo/fetch';",
  "import { uploadAsync } from 'expo-file-system/legacy';",
  "import { Linking } from 'react-native';",
  "import { Image } from 'react-native';",
  "import { ImageBackground } from 'react-native';",
  "import { Networking } from 'react-native';",
  "import { SvgUri } from 'react-native-svg';",
  "import { Image } from 'react-native-svg';",
  "import { SvgCssUri } from 'react-native-svg/css';",
  "import { DownloadTask } from 'expo-file-system';",
  "import { UploadTask } from 'expo-file-system';",
  '<Animated.Image source={source} />;',
  "import('react');",
  '<Text href={url} />;',
])('ESLint rejects network access in shipped code: %s', (sourceCode) => {
  expect(listLintErrors(sourceCode)).toContainEqual(NETWORK_ERROR);
});

test.each([
  'values.toSorted();',
  'Object.groupBy(values, getKey);',
  'Map.groupBy(values, getKey);',
  "new Intl.Segmenter('ja');",
  'crypto.randomUUID();',
  'globalThis.crypto.randomUUID();',
])('ESLint rejects an API that Hermes lacks in shipped code: %s', (sourceCode) => {
  expect(listLintErrors(sourceCode)).toContainEqual(HERMES_ERROR);
});

test.each([
  'index.ts',
  'App.tsx',
  'shell/sample.ts',
  'screens/Sample.tsx',
  'features/sharing/sample.ts',
  'components/Sample.tsx',
  'lib/sample.ts',
])('ESLint treats %s as shipped code', (filePath) => {
  expect(listLintErrors('fetch(url);', filePath)).toContainEqual(NETWORK_ERROR);
});

test('ESLint rejects an import of unshipped code, where the network rules do not apply', () => {
  expect(listLintErrors("import '../../scripts/assets/projectFiles';")).toContainEqual(
    expect.stringContaining('restricted zone'),
  );
});

test('ESLint accepts shipped code that uses no restricted API', () => {
  expect(listLintErrors("export { Share } from 'react-native';")).toEqual([]);
});
