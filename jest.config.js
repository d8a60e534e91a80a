const inNode = name => ({
  displayName: name,
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: { '\\.ts$': 'babel-jest' },
});

module.exports = {
  testTimeout: 60_000,
  // Most suites wait on the emulators, so two workers are faster even on two cores.
  maxWorkers: 2,
  projects: [
    {
      ...inNode('unit'),
      // Global lookups in Jest's sandbox are slow, and dominate the property tests.
      sandboxInjectedGlobals: [
        'Array',
        'JSON',
        'Math',
        'Number',
        'Object',
        'Promise',
        'Symbol',
      ],
    },
    inNode('rules'),
    inNode('functions'),
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/native'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/native/setup.js',
      ],
      // The files Metro uses; the CommonJS build is not workletized.
      moduleNameMapper: {
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native[^/]*|@react-navigation|@?firebase)/)',
      ],
    },
  ],
};
