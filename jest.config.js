// The tests expect a device whose zone differs from the contract's.
process.env.TZ = 'America/New_York';

/** Packages that publish ES modules or JSX for React Native. */
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'qr/',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],

  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  testTimeout: 60_000,
};
