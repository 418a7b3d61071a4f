const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@exodus/bytes',
  '@shopify/flash-list',
  '@sayem314',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

process.env.TZ = 'UTC';

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFiles: ['./test/setupLibraries.js'],
  setupFilesAfterEnv: ['./test/failOnErrorLog.js'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // The first whole-app render transforms React Native's lazily required modules.
  testTimeout: 120_000,
};
