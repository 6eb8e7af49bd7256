const { availableParallelism } = require('node:os');

/** Packages that ship syntax Jest can't run as it is. */
const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

const shared = {
  // Looking a global up through Jest's sandbox is slow, and pixel loops do it millions of times.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 120_000,
  // Jest would leave one of two cores idle. Past four, workers cost more memory than they save time.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      setupFiles: ['<rootDir>/dev/testing/seedProperties.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      transform: { '\\.mjs$': 'babel-jest' },
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
  ],
};
