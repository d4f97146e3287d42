const { readdirSync } = require('node:fs');
const { availableParallelism } = require('node:os');
const { join, sep } = require('node:path');

// Leaves Node's `fetch` in place of Expo's native one. Tests seed the server with it.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const STAND_INS = join(__dirname, 'testing/native');

/** A file in testing/native stands in for the native package that it is named after. */
const standIns = Object.fromEntries(
  readdirSync(STAND_INS, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => [
      `^${file.replace(/\.tsx?$/, '').replaceAll(sep, '/')}$`,
      join(STAND_INS, file),
    ]),
);

/** Packages that are published as ES modules, or with Flow or JSX still in them. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  '@exodus',
  'immer',
  'react-redux',
  'nativewind',
  'standard-navigation',
  'gifted-charts',
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = '\\.[jt]sx?$';
  const babel = {
    ...preset.transform[scripts][1],
    configFile: join(__dirname, 'testing/babel.config.js'),
  };
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ['**/*.test.tsx'],
    transform: {
      ...preset.transform,
      [scripts]: ['babel-jest', babel],
      '\\.mjs$': ['babel-jest', babel],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...standIns,
      '^@/(.*)$': '<rootDir>/$1',
      // Its build for Node, since there is no XMLHttpRequest here.
      '^axios$': require.resolve('axios'),
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/hermes.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/leftoverTimers.ts', '<rootDir>/testing/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/globalSetup.js',
  globalTeardown: '<rootDir>/testing/globalTeardown.js',
  // One for each platform. More would each compile the same modules, when the cache is empty.
  maxWorkers: availableParallelism() < 4 ? 1 : 2,
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
