const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'mobx.*',
  'recyclerlistview',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {'\\.(jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
  globalSetup: '<rootDir>/src/testing/globalSetup.js',
  globalTeardown: '<rootDir>/src/testing/globalTeardown.js',
  // The first test of a run also compiles the React Native modules that load lazily.
  testTimeout: 180_000,
  // A worker retains memory from each test file that it has run.
  workerIdleMemoryLimit: '1200MB',
};
