const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

const createPlatformProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: [
    '<rootDir>/src',
    '<rootDir>/tests',
    '<rootDir>/dev',
    '<rootDir>/scripts',
  ],
  testPathIgnorePatterns: ['<rootDir>/tests/contract/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
});

const contractProject = {
  displayName: 'contract',
  testEnvironment: 'node',
  roots: ['<rootDir>/tests/contract'],
  setupFiles: ['<rootDir>/tests/contract/setUpJest.ts'],
};

// A zone with daylight saving time, so that clock times are the same on every machine.
process.env.TZ = 'America/New_York';

module.exports = {
  projects: [...['ios', 'android'].map(createPlatformProject), contractProject],
  testTimeout: 60000,
};
