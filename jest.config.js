// Keeps Node's fetch, which the Firebase SDK needs to reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.TZ = 'Europe/Berlin';

/** Prefixes of the packages that ship ES modules, JSX or TypeScript. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'jest-expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'firebase/',
  '@firebase',
  '@reduxjs',
  'immer',
  'react-redux',
  '@noble',
  '@exodus',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.dev-data'],
};

function createPlatformProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    ...sharedConfig,
    displayName: platform,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, ...sharedConfig.moduleNameMapper },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/mockNativeModules.js'],
  };
}

const deviceAdapterTests = '<rootDir>/src/device/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/device/'],
      transformIgnorePatterns: ['/node_modules/(?!(@noble|@exodus|expo/virtual))'],
    },
    createPlatformProject('ios', ['<rootDir>/**/*.test.tsx', deviceAdapterTests]),
    createPlatformProject('android', ['<rootDir>/test/acceptance/*.test.tsx', deviceAdapterTests]),
  ],
};
