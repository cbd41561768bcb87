import preset from 'jest-expo/android/jest-preset.js';

/** Packages whose React Native entry point is an ES module. */
const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@notifee',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'lucide-react-native',
  'uuid',
];

export default {
  preset: 'jest-expo/android',
  testEnvironment: 'node',
  roots: ['<rootDir>/test/acceptance', '<rootDir>/test/native'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    // Already CommonJS, and by far the largest input that Babel would get.
    '/node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  // With a cold cache, each further worker only repeats the same Babel transforms.
  maxWorkers: 2,
  testTimeout: 90_000,
};
