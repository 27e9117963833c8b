/** The app as a whole, and each directory with code that depends on `Platform`. */
const PLATFORM_DIRECTORIES = [
  'src/adapters',
  'src/app',
  'src/features/appLock',
  'src/features/reminders',
  'src/shared/ui',
];

function createProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: directories.map((directory) => `<rootDir>/${directory}`),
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
  projects: [createProject('ios', ['src']), createProject('android', PLATFORM_DIRECTORIES)],
  maxWorkers: '100%',
  // A file's first render also transforms React Native's modules when the cache is empty.
  testTimeout: 60_000,
};
