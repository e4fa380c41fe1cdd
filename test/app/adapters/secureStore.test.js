import './nativeMocks/install.js';
import { secureStore } from '../../../src/adapters/secureStore.js';
import { keychain } from './nativeMocks/secureStore.js';

beforeEach(() => secureStore.setValue('sessionToken', 'abc'));

test('getValue returns the stored value', async () => {
  expect(await secureStore.getValue('sessionToken')).toBe('abc');
});

test('getValue returns null after deleteValue', async () => {
  await secureStore.deleteValue('sessionToken');

  expect(await secureStore.getValue('sessionToken')).toBeNull();
});

test('a value stays readable while the phone is locked', () => {
  expect(keychain.get('sessionToken').keychainAccessible).toBe('afterFirstUnlock');
});
