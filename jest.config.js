const expoPreset = require('jest-expo/jest-preset');

// Keeps the Admin SDK from looking for a cloud project when a test runs without the emulators.
process.env.METADATA_SERVER_DETECTION = 'none';

const ESM_PACKAGES =
  '@noble|@scure|@exodus|htmlparser2|dom|entities|pbf|p-timeout|quick-lru|fast-check|pure-rand|@jitl';

/** Code with Flow types, Expo's inlined constants or worklets. SWC compiles the rest, much faster. */
const BABEL_FILES = '/(node_modules/@?(react-native|expo)|src/).*\\.[jt]sx?$';

const SWC_TRANSFORM = {
  '\\.(m?js|tsx?)$': [
    '@swc/jest',
    {jsc: {target: 'es2022', transform: {react: {runtime: 'automatic'}}}},
  ],
};

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: SWC_TRANSFORM,
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
    modulePathIgnorePatterns: ['<rootDir>/functions/dist'],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '50%',
  projects: [
    createNodeProject('unit', ['**/__tests__/**/*.test.ts', '!**/*.(emulator|system).test.ts']),
    createNodeProject('emulator', ['**/*.emulator.test.ts']),
    createNodeProject('system', ['**/*.system.test.ts']),
    {
      displayName: 'component',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./jest.setup.js'],
      transform: {[BABEL_FILES]: expoPreset.transform['\\.[jt]sx?$'], ...SWC_TRANSFORM},
      transformIgnorePatterns: [
        `/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@?firebase|react-error-boundary|@hookform|${ESM_PACKAGES}))`,
      ],
      modulePathIgnorePatterns: ['<rootDir>/functions/dist'],
    },
  ],
};
