const { availableParallelism } = require('node:os');

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  globalSetup: '<rootDir>/test/server/globalSetup.ts',
  globalTeardown: '<rootDir>/test/server/globalTeardown.ts',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  // The label check is first, so that its afterEach runs before Testing Library unmounts the tree.
  setupFilesAfterEnv: ['<rootDir>/test/controlLabels.ts', '<rootDir>/test/setup.ts'],
  // Metro bundles these two from their source, which the worklets plugin needs.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|@notifee|standard-navigation|otpauth))',
  ],
  // More workers could use up PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(availableParallelism(), 6),
  testTimeout: 300_000,
};
