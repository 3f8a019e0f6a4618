const expo = require('jest-expo/jest-preset');

/** Packages that ship only ES modules, or source that Metro would compile. */
const COMPILED = '@?react-native|@?expo|@exodus|@react-navigation|@noble|@scure|@libpdf|hucre';

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/phone/'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^expo-crypto$': '<rootDir>/scripts/node/expo-crypto.ts',
  },
  transform: { '\\.mjs$': expo.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED})`],
  testTimeout: 60_000,
};
