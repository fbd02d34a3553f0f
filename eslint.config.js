const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Shipped code, highest layer first. A layer imports only from the layers after it. */
const LAYERS = ['index.ts', 'App.tsx', 'shell', 'screens', 'features', 'components', 'lib'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts', 'research', 'plugins'];

/** Features, highest first. A feature imports only from the features after it. */
const FEATURES = [
  'about',
  'result',
  'history',
  'quiz',
  'sharing',
  'recovery',
  'catalogue',
  'animals',
  'records',
  'diagnosis',
  'content',
].map((name) => `features/${name}`);

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
];
const NETWORK_MESSAGE = 'Shipped code must not use the network (docs/privacy.md).';
const HERMES_MESSAGE = 'Hermes does not implement this API.';

function createImportZones(orderedPaths) {
  return orderedPaths.slice(1).map((target, index) => ({
    target,
    from: orderedPaths.slice(0, index + 1),
  }));
}

module.exports = defineConfig([
  globalIgnores(['**/dist', 'android', 'ios', '**/.expo', 'test-results', 'screenshots']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: LAYERS.map((layer) => (layer.includes('.') ? layer : `${layer}/**/*.{ts,tsx}`)),
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...createImportZones(LAYERS),
            ...createImportZones(FEATURES),
            { target: LAYERS, from: UNSHIPPED_DIRECTORIES },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'crypto', message: HERMES_MESSAGE },
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'downloadFileAsync', 'createDownloadTask']
          .concat('upload', 'createUploadTask')
          .map((property) => ({ property, message: NETWORK_MESSAGE })),
        { object: 'window', property: 'open', message: NETWORK_MESSAGE },
        { object: 'Animated', property: 'Image', message: NETWORK_MESSAGE },
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { property: 'crypto', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        {
          name: 'expo-file-system',
          importNames: ['DownloadTask', 'UploadTask'],
          message: NETWORK_MESSAGE,
        },
        { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
        { name: 'react-native-svg/css', message: NETWORK_MESSAGE },
        {
          name: 'react-native',
          importNames: ['Linking', 'Image', 'ImageBackground', 'Networking'],
          message: NETWORK_MESSAGE,
        },
        {
          name: 'react-native-svg',
          importNames: ['SvgUri', 'SvgFromUri', 'Image', 'fetchText'],
          message: NETWORK_MESSAGE,
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportExpression', message: `import() loads a chunk. ${NETWORK_MESSAGE}` },
        { selector: 'JSXMemberExpression[property.name="Image"]', message: NETWORK_MESSAGE },
        { selector: 'JSXAttribute[name.name="href"]', message: NETWORK_MESSAGE },
      ],
    },
  },
]);
