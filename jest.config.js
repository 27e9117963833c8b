function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // React Native's export conditions select an ES module, which Jest does not transform.
      '^uuid$': require.resolve('uuid'),
    },
    setupFilesAfterEnv: ['<rootDir>/src/shared/testing/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  // A file's first render also transforms React Native's modules when the cache is empty.
  testTimeout: 60_000,
};
