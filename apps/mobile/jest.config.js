const path = require('node:path')

const lucide = path.dirname(require.resolve('lucide-react-native'))

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The icons' React Native build is .mjs, which the preset does not compile.
    '^lucide-react-native/(icons/.*)$': `${lucide}/$1.js`,
  },
  // A file's first render compiles much of React Native when the cache is cold.
  testTimeout: 60_000,
}
