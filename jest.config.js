module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^expo-crypto$': '<rootDir>/scripts/node/expo-crypto.ts',
  },
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|@exodus|@react-navigation))'],
  testTimeout: 60_000,
};
