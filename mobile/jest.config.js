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
    'navigation/Gate.test.js',
    'screens/delivery/street.test.js',
    'screens/home/HomeScreen.test.js',
  ],
};

const SWC_OPTIONS = {
  jsc: {
    parser: { syntax: 'flow', jsx: true, components: true, enums: true, patternMatching: true },
    transform: { useDefineForClassFields: false, react: { runtime: 'automatic' } },
  },
  sourceMaps: true,
  inputSourceMap: false,
};

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: TESTS[platform].map((pattern) => `<rootDir>/${pattern}`),
  setupFiles: ['<rootDir>/../test/doubles/jestSetup.js'],
  // Tests move time themselves, so none waits for a real timer or depends on the machine's speed.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  transform: {
    // Libraries are three quarters of what is compiled, and SWC is many times quicker than Babel. Expo's own packages
    // and the app need Expo's preset.
    '/node_modules/(?!(@|jest-)?expo).*\\.js$': ['@swc/jest', SWC_OPTIONS],
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

// With an empty cache every worker compiles the same modules, so more workers only add work. The `test` script gives
// them a larger heap to start with, because each test file loads the whole app anew.
export default { projects: Object.keys(TESTS).map(projectFor), testTimeout: 120_000, maxWorkers: 2 };
