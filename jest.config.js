function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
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
      transformIgnorePatterns: ['/node_modules/(?!d3-random|p-limit|yocto-queue|expo/virtual)'],
      setupFiles: ['<rootDir>/test/support/propertySetup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
