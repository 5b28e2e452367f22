const preset = require('@react-native/jest-preset');

// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@notifee',
  '@sayem314',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.{js,jsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { ...preset.transform, '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
  testTimeout: 60_000,
};
