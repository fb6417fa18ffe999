const path = require('node:path');

/** Dependencies that ship only ES modules. */
const ES_MODULE_PACKAGES = 'cookie|pbf|uuid|@noble|@scure|p-queue|p-timeout|react-error-boundary';

/** Large dependencies without Flow types. esbuild transforms them in a tenth of Babel's time. */
const PLAIN_SOURCE_PACKAGES = 'react-native-(reanimated|paper|svg)|@react-navigation';

const nodeProject = {
  testEnvironment: require.resolve('./test/support/TimerCleanupEnvironment.js'),
  // p-queue and streams advance on these.
  fakeTimers: { doNotFake: ['queueMicrotask', 'nextTick'] },
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!react-native-tcp-socket|${ES_MODULE_PACKAGES})`],
};

function createScreenProject(platform) {
  return {
    displayName: platform,
    rootDir: 'mobile',
    roots: ['<rootDir>/src'],
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transform: {
      [`/node_modules/(${PLAIN_SOURCE_PACKAGES})/.*\\.[jt]sx?$`]:
        require.resolve('./test/support/esbuildTransformer.js'),
    },
    resolver: require.resolve('react-native-reanimated/jest/resolver.js'),
    setupFiles: [
      require.resolve('react-native-gesture-handler/jestSetup.js'),
      path.join(__dirname, 'test/support/setupNativeMocks.js'),
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|${ES_MODULE_PACKAGES})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 90_000,
  maxWorkers: 2,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      roots: ['mobile', 'server', 'shared', 'dev', 'test'].map((name) => `<rootDir>/${name}`),
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/interop/', '/test/native/'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
    {
      ...nodeProject,
      displayName: 'interop',
      roots: ['<rootDir>/test/interop'],
      testMatch: ['**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'native',
      roots: ['<rootDir>/test/native'],
      testMatch: ['**/*.test.ts'],
    },
  ],
};
