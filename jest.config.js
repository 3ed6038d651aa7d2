const ESM_PACKAGES = [
  '@exodus/bytes',
  '@mapbox',
  '@tmcw',
  '@turf',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'encoding-sniffer',
  'entities',
  'flatbush',
  'flatqueue',
  'htmlparser2',
  'p-limit',
  'p-map',
  'p-timeout',
  'polylabel',
  'robust-predicates',
  'tinyqueue',
  'yocto-queue',
];
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@rnmapbox',
];
const DEVICE_SERVICE_TESTS = '<rootDir>/src/services/device/';

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  modulePathIgnorePatterns: ['<rootDir>/functions/lib', '<rootDir>/dist', '<rootDir>/.cache'],
  transformIgnorePatterns: [
    `/node_modules/(?!.*node_modules/)(?!${[...ESM_PACKAGES, ...NATIVE_PACKAGES].join('|')})`,
  ],
};

function createNodeProject(displayName, config) {
  return { ...sharedConfig, displayName, testEnvironment: 'node', ...config };
}

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx', `${DEVICE_SERVICE_TESTS}**/*.test.ts`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreenTests.js'],
  };
}

module.exports = {
  // A cold transform cache takes minutes on a busy machine.
  testTimeout: 180_000,
  // Each screen suite loads the whole app, so a worker that runs all of them outgrows Node's heap.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', {
      testMatch: ['<rootDir>/{src,dev,functions/src}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.backend\\.test\\.ts$', DEVICE_SERVICE_TESTS],
    }),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('backend', { testMatch: ['<rootDir>/**/*.backend.test.ts'] }),
    createNodeProject('e2e', { testMatch: ['<rootDir>/e2e/*.test.ts'] }),
    createNodeProject('screenshots', { testMatch: ['<rootDir>/e2e/screenshots/*.test.ts'] }),
  ],
};
