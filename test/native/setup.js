/* global jest */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
require('@react-native/jest-preset/jest/MockNativeMethods').default.measureInWindow.mockImplementation(
  cb => cb(0, 0, 300, 40),
);
require('react-native').NativeModules.RNKeychainManager =
  require('./support/fakeKeychain').fakeKeychainModule;

// React Native's AbortController lacks Node's `reason`, `throwIfAborted`, `any` and `timeout`.
const abortPolyfill = require('abort-controller/dist/abort-controller');
global.AbortController = abortPolyfill.AbortController;
global.AbortSignal = abortPolyfill.AbortSignal;
