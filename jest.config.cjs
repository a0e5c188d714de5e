const UNCOMPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'd3-',
  'expo',
  'internmap',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
  'victory-native',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile/src'],
    // Vitest runs the .test.ts files.
    testMatch: ['**/*.test.tsx'],
    testEnvironment: './test/support/screens/environment.cjs',
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.cjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      '@shopify/flash-list/jestSetup',
    ],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    setupFilesAfterEnv: ['./test/support/screens/setup.cjs'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
