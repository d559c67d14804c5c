const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@rnmapbox',
  'p-limit',
  'yocto-queue',
];

// Most code is the same on both platforms, so iOS runs only the tests in which the platform matters.
const TESTS = {
  android: ['**/*.test.js'],
  ios: [
    'index.test.js',
    'adapters/*.test.js',
    'components/ui/*.test.js',
    'navigation/*.test.js',
    'screens/home/*.test.js',
  ],
};

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: TESTS[platform].map((pattern) => `<rootDir>/${pattern}`),
  setupFiles: ['<rootDir>/../test/doubles/jestSetup.js'],
  // Tests move time themselves, so none waits for a real timer or depends on the machine's speed.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

// With an empty cache every worker compiles the same modules, so more workers only add work.
export default { projects: Object.keys(TESTS).map(projectFor), testTimeout: 120_000, maxWorkers: 2 };
