/** Packages whose phone builds are published untranspiled. */
const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'cheap-ruler',
  'geokdbush',
  'tinyqueue',
];

module.exports = {
  globalSetup: '<rootDir>/client/testing/startServer.ts',
  globalTeardown: '<rootDir>/client/testing/stopServer.ts',
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/client'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/client/testing/device.tsx'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1', '^@shared/(.*)$': '<rootDir>/shared/$1' },
  })),
};
