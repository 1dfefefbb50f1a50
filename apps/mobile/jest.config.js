const path = require('node:path');

const lucideDirectory = path.dirname(require.resolve('lucide-react-native'));

// Everything else runs the same code on both platforms, so only the iOS preset runs it.
const PLATFORM_TESTS = [
  // The production adapters
  '**/device*.test.ts',
  // Start-up, toasts, sheets and a render of every screen
  'app/*.test.tsx',
  // An action that waits for a sheet's dismissal
  'engineOutputs/optionsAndEngines.test.tsx',
  // The permission and recognizer messages
  'voice/voiceInputSheet.test.tsx',
];

function createProject(platform, testPatterns) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: testPatterns.map((pattern) => `<rootDir>/tests/${pattern}`),
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    // Reading a global is slow inside Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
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
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', PLATFORM_TESTS),
  ],
  maxWorkers: 2,
  // A worker slows down as the module registries of finished test files fill its heap.
  workerIdleMemoryLimit: '700MB',
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};
