// jest-expo installs a stub in place of fetch.
globalThis.fetch = globalThis.nodeRuntime.fetch;

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-router's testing library forces this mock, which lacks functions that actions-sheet calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('../stores.js').createResettableStore,
}));
