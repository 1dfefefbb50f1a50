const path = require('node:path');

const lucideDirectory = path.dirname(require.resolve('lucide-react-native'));

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      // Metro loads this source file too. The CommonJS build has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^axios$': require.resolve('axios'),
      '^lucide-react-native/icons/(.*)$': `${lucideDirectory}/icons/$1.js`,
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // A worker slows down as the module registries of finished test files fill its heap.
  workerIdleMemoryLimit: '700MB',
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};
