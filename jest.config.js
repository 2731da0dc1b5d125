const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// West of UTC, a date that is parsed as UTC falls on the previous day.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|react-error-boundary|fast-check|pure-rand|'),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  })),
};
