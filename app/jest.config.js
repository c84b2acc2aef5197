const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testEnvironment: '<rootDir>/src/testing/environment.js',
  roots: ['<rootDir>/src'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  // These two are published as ES modules only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(uuid|country-flag-icons|'),
  ),
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
