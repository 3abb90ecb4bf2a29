const expoPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};
const roots = ['<rootDir>/src'];

module.exports = {
  testTimeout: 30_000,
  maxWorkers: '100%',
  globalSetup: '<rootDir>/test/clearTemporaryFiles.js',
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      testEnvironment: 'node',
      // Looking a global up in Jest's sandbox makes pixel loops ten times slower.
      sandboxInjectedGlobals: ['Math'],
      moduleNameMapper,
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/ios',
      roots,
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.ts'],
      moduleNameMapper: {
        ...moduleNameMapper,
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@shopify/flash-list|@gorhom|'),
      ),
    },
  ],
};
