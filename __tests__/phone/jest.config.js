// The whole app with each platform's own components and styles. Only native modules are faked.
const { join } = require('node:path');
const unit = require('../../jest.config');

function project(platform) {
  const { transform, watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = transform['\\.[jt]sx?$'];
  const babel = (isStyled) => ['babel-jest', { caller: { ...caller, isStyled } }];
  return {
    ...preset,
    rootDir: join(__dirname, '../..'),
    testMatch: ['<rootDir>/__tests__/phone/*.test.js'],
    globalSetup: '<rootDir>/__tests__/phone/support/compile-styles.js',
    setupFilesAfterEnv: ['<rootDir>/__tests__/phone/support/setup.js'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...unit.moduleNameMapper },
    transform: {
      '^(?!.*/node_modules/).*\\.tsx$': babel(true),
      ...transform,
      '\\.[jt]sx?$': babel(false),
      '\\.mjs$': babel(false),
    },
    transformIgnorePatterns: unit.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!', '(?!@shopify|gifted-charts|')
    ),
  };
}

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 240_000 };
