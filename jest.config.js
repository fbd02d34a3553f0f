const BABEL_TRANSFORM_FOR_MJS = { '\\.mjs$': 'babel-jest' };

/** Packages that ship ES modules or untranspiled React Native code. */
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'd3-random',
  'p-limit',
  'standard-navigation',
  'yocto-queue',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: '<rootDir>/test/support/platformResolver.js',
    transform: BABEL_TRANSFORM_FOR_MJS,
    transformIgnorePatterns,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/platformSetup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': 'babel-jest', ...BABEL_TRANSFORM_FOR_MJS },
      transformIgnorePatterns,
      setupFiles: ['<rootDir>/test/support/propertySetup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
