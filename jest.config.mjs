import { availableParallelism } from 'node:os';
import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const SOURCE_FILES = '\\.[jt]sx?$';

/** Packages that ship ES modules, Flow or TypeScript. Each entry matches the start of a package's name. */
const PACKAGES_TO_TRANSFORM = [
  '@?expo',
  '@?react-native',
  '@sentry/react-native',
  '@shopify/',
  'd3-',
  'ensure-string',
  'internmap',
  'kysely',
  'phosphor-react-native',
  'standard-navigation',
  'victory-native',
];

function phone(platform, { watchPlugins, passWithNoTests, ...preset }) {
  const { [SOURCE_FILES]: babel, ...assetTransforms } = preset.transform;

  return {
    ...preset,
    // Projects with the same id share their transformed files.
    id: `journal-${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/domain', '<rootDir>/e2e'],
    resolver: 'react-native-reanimated/jest/resolver',
    // Reading a global is slow inside Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Boolean', 'Error', 'Math', 'Object', 'Reflect', 'Symbol'],
    testEnvironment: '<rootDir>/mobile/test/jest/environment.cjs',
    transform: { ...assetTransforms, '\\.(m?js|jsx|tsx?)$': ['<rootDir>/mobile/test/jest/transformer.cjs', babel[1]] },
    transformIgnorePatterns: [`/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`],
    setupFiles: [...preset.setupFiles, '<rootDir>/mobile/test/jest/libraries.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/mobile/test/jest/fail-on-console.ts',
      '<rootDir>/mobile/test/jest/waiting.ts',
      '<rootDir>/mobile/test/jest/short-stacks.ts',
    ],
  };
}

function screenTests(platform, preset) {
  return { ...phone(platform, preset), displayName: platform, testMatch: ['<rootDir>/mobile/**/*.test.tsx'] };
}

/** Jest starts the server once for both platforms, and only if it is to run one of these. */
function acceptanceChecks(platform, preset) {
  const project = phone(platform, preset);

  return {
    ...project,
    displayName: `${platform}-acceptance`,
    testMatch: ['<rootDir>/e2e/acceptance/**/*.test.tsx'],
    globalSetup: '<rootDir>/e2e/support/jest-start-server.cjs',
    globalTeardown: '<rootDir>/e2e/support/jest-stop-server.cjs',
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, '<rootDir>/e2e/support/jest-node-fetch.ts'],
  };
}

// Jest runs the screens: every *.test.tsx. Vitest runs what needs no React Native: every *.test.ts.
export default {
  testTimeout: 120_000,
  // The default leaves a core idle, which on two cores doubles the time.
  maxWorkers: Math.min(availableParallelism(), 6),
  // On a busy machine a worker that has held the whole app needs more than the usual half second to end.
  workerGracefulExitTimeout: 5_000,
  projects: [
    screenTests('ios', ios),
    screenTests('android', android),
    acceptanceChecks('ios', ios),
    acceptanceChecks('android', android),
  ],
};
