const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.ts'],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro loads the source too: the worklets plugin misses gestures in the CommonJS build.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src/index.ts',
      '^react-native-gesture-handler/jest-utils$':
        'react-native-gesture-handler/src/jestUtils/index.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts',
    },
  };
}

module.exports = {
  // With a cold cache, the first screen test of a run also compiles every route.
  testTimeout: 180_000,
  // Each screen test file loads the whole app, and a worker keeps part of that memory.
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      moduleNameMapper,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
