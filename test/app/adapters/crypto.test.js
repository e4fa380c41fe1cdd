import './nativeMocks/install.js';
import { crypto } from '../../../src/adapters/crypto.js';
import { aesSystem } from './nativeMocks/aes.js';

afterEach(jest.restoreAllMocks);

test('getRandomBytes uses the native generator in a development build', () => {
  expect(crypto.getRandomBytes(4)).toEqual(Uint8Array.of(7, 7, 7, 7));
});

test('generateKey returns 32 bytes as base64', async () => {
  expect(Buffer.from(await crypto.generateKey(), 'base64')).toHaveLength(32);
});

test('deriveKey returns the SHA-256 of the secret as base64', async () => {
  expect(await crypto.deriveKey('abc')).toBe('ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=');
});

test('decryptText returns text with accents and emoji', async () => {
  const key = await crypto.generateKey();
  const ciphertext = await crypto.encryptText('Kära Åsa 👶', key);

  expect(await crypto.decryptText(ciphertext, key)).toBe('Kära Åsa 👶');
});

test.each(['', '{"body":"Kära Åsa 👶"}', 'ends with NUL\0'])(
  'decryptText returns %j exactly on Android 7 to 9',
  async (text) => {
    jest.replaceProperty(aesSystem, 'isOutputPadded', true);
    const key = await crypto.generateKey();
    const ciphertext = await crypto.encryptText(text, key);

    expect(await crypto.decryptText(ciphertext, key)).toBe(text);
  },
);

test('decryptText accepts a key that was stored with 16 trailing NUL characters', async () => {
  const key = await crypto.generateKey();
  const ciphertext = await crypto.encryptText('secret', key);

  expect(await crypto.decryptText(ciphertext, key + '\0'.repeat(16))).toBe('secret');
});

test('decryptText rejects a wrong key', async () => {
  const ciphertext = await crypto.encryptText('secret', await crypto.generateKey());

  const decryption = crypto.decryptText(ciphertext, await crypto.generateKey());

  await expect(decryption).rejects.toThrow('unable to authenticate data');
});
