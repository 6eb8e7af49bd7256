const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Imports point down this list, never up. */
const LAYERS = ['dev', 'phone', 'app', 'components', 'store', 'lib', 'types'];

const TESTS = ['**/*.test.ts', '**/*.test.tsx'];

/** Native modules that only `phone/` may import. Everything else is handed them as services. */
const PHONE_ONLY = [
  '@expo/ui',
  '@react-native-async-storage/*',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-localization',
  'expo-quick-actions',
  'expo-sensors',
  'expo-sharing',
  'expo-widgets',
  'react-native-pager-view',
  'react-native-view-shot',
  'react-native-vision-camera*',
];

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'ios', 'android', 'test-results']),
  expo,
  {
    // tsc checks the same things, several times faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TESTS, 'e2e/**', 'dev/testing/**', 'dev/tour/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.tsx', './Root.tsx'], from: './dev' },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./${layer}`,
              from: LAYERS.slice(0, index + 1).map((above) => `./${above}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**', 'store/**'],
    rules: forbidImports(PHONE_ONLY, 'Use the service that phone/ provides.'),
  },
  {
    files: ['lib/**'],
    rules: forbidImports(['react', 'react-*', 'expo', 'expo-*', '@expo/*'], 'lib/ is plain logic.'),
  },
]);
