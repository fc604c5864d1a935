const reactNativePreset = require('@react-native/jest-preset');

const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@flyerhq',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  '@noble',
  '@notifee',
  'otpauth',
];

const commonConfig = {
  roots: ['apps/mobile/src', 'libs', 'dev', 'tests'].map((directory) => `<rootDir>/${directory}`),
  transform: { ...reactNativePreset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  // Jest's resolver misreads the two-wildcard pattern in chrono-node's `exports`; Node's does not.
  moduleNameMapper: {
    ...reactNativePreset.moduleNameMapper,
    '^chrono-node/en$': require.resolve('chrono-node/en'),
  },
};

function createScreenProject(platform) {
  return {
    ...reactNativePreset,
    ...commonConfig,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreenTests.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonConfig,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/tests/timeZones/TimeZoneEnvironment.js',
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
