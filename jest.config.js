const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-error-boundary',
];

function createProject({ platform, testMatch }) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
    moduleNameMapper: { '\\.svg$': '<rootDir>/dev/testing/SvgStub.js' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  };
}

// Date tests need a time zone that differs from UTC and has summer time.
process.env.TZ = 'Europe/Stockholm';

module.exports = {
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
  projects: [
    createProject({ platform: 'android', testMatch: ['<rootDir>/**/__tests__/*.test.js'] }),
    createProject({ platform: 'ios', testMatch: ['<rootDir>/device/__tests__/*.test.js'] }),
  ],
};
