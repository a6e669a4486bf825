/** The app's tests run once as iOS and once as Android. */
module.exports = {
  // With a cold cache, the first test that renders the app also transforms every screen.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test/screens'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/native-mocks.ts'],
  })),
};
