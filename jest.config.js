// West of Greenwich, a calendar date that passes through UTC shifts by a day, which tests can then detect.
process.env.TZ = 'America/Martinique';

const TRANSFORMED_PACKAGE_PREFIXES = [
  '@bam.tech',
  '@expo',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'immer',
  'kdbush',
  'nanoid',
  'react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

const createProject = platform => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testPathIgnorePatterns: [
    platform === 'ios' ? '.android.test.js' : '.ios.test.js',
  ],
  modulePathIgnorePatterns: ['<rootDir>/server/target/', '<rootDir>/dev/dist/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads its modules lazily, so on a cold cache the first test of a file pays for their transformation.
  testTimeout: 120_000,
  // Each test file leaves memory behind, and on two cores one worker runs all of them.
  workerIdleMemoryLimit: '1GB',
};
