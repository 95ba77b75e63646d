// Expected local dates and times are the same on every machine.
process.env.TZ = 'UTC';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@formatjs',
  '@gorhom',
  '@shopify/flash-list',
  'kysely',
  'standard-navigation',
  'victory',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
};

/** `src/domain` imports no platform module, so its tests need no preset and run once. */
const domainProject = {
  ...sharedOptions,
  displayName: 'domain',
  testMatch: ['<rootDir>/src/domain/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/runtime.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/domain/'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/runtime.ts', '<rootDir>/test/setup/native.ts'],
  };
}

module.exports = {
  projects: [domainProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
};
