// A zone far from IST, so that any use of the device's zone fails a test.
process.env.TZ = 'America/Los_Angeles'

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gluestack',
]

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      'node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
  }
}

module.exports = {
  // The first screen test of a cold run also transpiles the app's dependencies.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/**/*.test.tsx']),
  ],
}
