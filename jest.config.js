import { availableParallelism } from 'node:os';

/** These packages ship untranspiled source or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@mapbox',
  'd3-random',
  'flatbush',
  'flatqueue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['apps/mobile', 'dev/fakes', 'test/acceptance'].map(
      (directory) => `<rootDir>/${directory}`,
    ),
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/acceptance/support/setupJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
};
