const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE = './mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A layer imports only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'types'];

const dependencyZones = [
  ...LAYERS.map((layer, index) => ({
    target: `${SOURCE}/${layer}`,
    from: [...LAYERS.slice(0, index), 'platform'].map((name) => `${SOURCE}/${name}`),
  })),
  { target: `${SOURCE}/App.tsx`, from: `${SOURCE}/platform` },
  {
    target: `${SOURCE}/platform`,
    from: LAYERS.filter((layer) => layer !== 'types').map((name) => `${SOURCE}/${name}`),
  },
  { target: ['./mobile', './server', './shared'], from: ['./dev', './test', './bench'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'mobile/ios',
    'mobile/android',
    'mobile/src/generated',
    'test-results',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // TypeScript checks these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{mobile,server,shared}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: dependencyZones }],
    },
  },
  {
    files: ['mobile/src/{services,store}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-native|@expo|ssh2|node:|zustand$)',
              message: 'Services and stores are plain TypeScript. Use an adapter.',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'Buffer', 'process', 'window', 'document'],
    },
  },
]);
