// East of UTC, so that a calendar date that passes through UTC changes its day.
process.env.TZ = 'Europe/Paris';

const NATIVE_TEST_DIRECTORIES = ['<rootDir>/test/screens', '<rootDir>/test/services/device'];

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: NATIVE_TEST_DIRECTORIES,
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNative.ts'],
  };
}

module.exports = {
  // With a cold cache, the first screen test of a worker also transforms most of React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: NATIVE_TEST_DIRECTORIES,
      moduleNameMapper,
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
