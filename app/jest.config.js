const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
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

/** The tests that ask which platform they are on, and those of the parts that differ by it. */
function platformTests() {
  const source = path.join(path.dirname(require.resolve('./package.json')), 'src');
  return readdirSync(source, { recursive: true })
    .filter((name) => /\.test\.tsx?$/.test(name))
    .filter(
      (name) =>
        /^(device|navigation)\b/.test(name) ||
        /\bPlatform\b/.test(readFileSync(path.join(source, name), 'utf8')),
    )
    .map((name) => `<rootDir>/src/${name.replaceAll(path.sep, '/')}`);
}

const android = {
  ...project('android'),
  ...(!process.env.TEST_BOTH_PLATFORMS && { testMatch: platformTests() }),
};

module.exports = { projects: [project('ios'), android], testTimeout: 60_000 };
