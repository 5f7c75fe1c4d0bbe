/** Tests of code that imports React Native. Code that runs under Node is in vitest.config.mts. */
function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [defaultIgnorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/modules'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/src/domain/', '<rootDir>/src/stores/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@modules/(.*)$': '<rootDir>/modules/$1' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupJest.ts'],
    // The @noble packages ship ES modules only.
    transformIgnorePatterns: [
      defaultIgnorePattern.replace('(?!(', '(?!(@noble|'),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With a cold cache, the first route test also compiles the app.
  testTimeout: 600_000,
};
