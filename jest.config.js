const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@maplibre',
  '@shopify',
  '@reduxjs',
  'react-redux',
  'immer',
  '@?firebase',
  'd3-dsv',
  'fflate',
  'flatqueue',
  'flatbush',
  'kdbush',
  'pbf',
  'p-limit',
  'p-timeout',
  'yocto-queue',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/mockNativeModules.js'],
  // Metro follows this directory's `react-native` field to the source, whose gesture callbacks Babel makes worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
});

export default {
  // The default leaves one core idle, which is half of a CI machine.
  maxWorkers: 2,
  // With a cold cache, a test also waits for Babel to compile the modules that it requires lazily.
  testTimeout: 120_000,
  projects: [createProject('ios', ['**/*.test.js']), createProject('android', ['**/*.phone.test.js'])],
};
