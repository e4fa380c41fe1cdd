import { createHash, randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import aes from './aes.js';
import audio from './audio.js';
import fileSystem from './fileSystem.js';
import secureStore from './secureStore.js';

// Import this file before an adapter. The libraries' own JavaScript then runs against these mocks.

const EXPO_MODULES = {
  ExpoAudio: audio,
  ExpoCrypto: {
    randomUUID,
    getRandomValues: (bytes) => bytes.fill(7),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  },
  ExpoCryptoAES: aes,
  ExpoSecureStore: secureStore,
  FileSystem: fileSystem,
};

const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) => EXPO_MODULES[name] ?? requireNativeModule(name);

// jest-expo's mock of the legacy module lacks this function.
jest.requireMock('expo-file-system/legacy').getFreeDiskStorageAsync =
  fileSystem.getFreeDiskStorageAsync;

// As on iOS, the state has no isInternetReachable, so NetInfo polls for it by default.
Object.defineProperty(NativeModules, 'RNCNetInfo', {
  value: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: 'unknown', isConnected: null }),
  },
});
