const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

/** A folder may import only from the folders after it. */
const LAYERS = 'app components hooks stores services db device rules utils constants types'.split(
  ' '
);
const OUTSIDE = ['scripts', 'bench', 'e2e', '__tests__'];

const forbid = (group, message) => ['error', { patterns: [{ group, message }] }];
const REACT = ['react', 'react-native', 'zustand'];

module.exports = defineConfig([
  { ignores: ['dist', 'dist-phone', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  prettier,
  { rules: { 'no-console': ['error', { allow: ['warn', 'error'] }] } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.map((layer, index) => ({
            target: `./${layer}`,
            from: [...LAYERS.slice(0, index), ...OUTSIDE].map((above) => `./${above}`),
            message: `Imports point one way: ${LAYERS.join(' > ')}.`,
          })),
        },
      ],
    },
  },
  {
    files: ['services/**', 'db/**'],
    rules: { 'no-restricted-imports': forbid(REACT, 'Services and the database use no React.') },
  },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': forbid([...REACT, 'expo*', 'drizzle-orm'], 'Rules are pure.'),
      'no-restricted-globals': ['error', { name: 'Date', message: 'Take today as an argument.' }],
    },
  },
  {
    files: [...OUTSIDE.map((folder) => `${folder}/**`), 'bin/**', '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      'no-console': 'off',
      'react-hooks/rules-of-hooks': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
]);
