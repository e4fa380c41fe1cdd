import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

// expo-crypto's own getRandomBytes falls back to Math.random in a development build.
function getRandomBytes(byteCount) {
  return getRandomValues(new Uint8Array(byteCount));
}

async function generateKey() {
  const key = await AESEncryptionKey.generate(AESKeySize.AES256);
  return key.encoded('base64');
}

function hashText(text) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text, {
    encoding: CryptoEncoding.BASE64,
  });
}

function importKey(key) {
  // A key that version 1.0.0 recovered on Android 7 to 9 is stored with trailing NUL characters.
  return AESEncryptionKey.import(key.replaceAll('\0', ''), 'base64');
}

async function encryptText(text, key) {
  // aesEncryptAsync reads a string as base64.
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), await importKey(key));
  return sealedData.combined('base64');
}

async function decryptText(ciphertext, key) {
  // On Android, fromCombined throws on a base64 string.
  const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
  const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(bytes), await importKey(key));
  // Android 7 to 9 append TAG_BYTES zeros to the plaintext.
  return new TextDecoder().decode(plaintext.slice(0, bytes.length - IV_BYTES - TAG_BYTES));
}

export const crypto = {
  getRandomBytes,
  hashText,
  generateKey,
  deriveKey: hashText,
  encryptText,
  decryptText,
};
