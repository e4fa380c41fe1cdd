import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// The native half of expo-crypto's AES, as strict as its Kotlin and Swift code.

// Android 7 to 9 size the output buffer for the tag too, and the module returns the whole buffer.
export const aesSystem = { isOutputPadded: false };

const IV_BYTES = 12;
const TAG_BYTES = 16;

class EncryptionKey {
  static async generate(bitCount) {
    return new EncryptionKey(randomBytes(bitCount / 8));
  }

  static async import(text, encoding) {
    if (/[^A-Za-z\d+/=]/.test(text)) throw new Error('Invalid base64 string');
    return new EncryptionKey(Buffer.from(text, encoding));
  }

  constructor(buffer) {
    this.buffer = buffer;
  }

  async encoded(encoding) {
    return this.buffer.toString(encoding);
  }
}

class SealedData {
  static fromCombined(bytes) {
    if (typeof bytes === 'string') throw new Error('Cannot convert String to ByteArray');
    return new SealedData(Buffer.from(bytes));
  }

  constructor(buffer) {
    this.buffer = buffer;
  }

  async combined(encoding) {
    return this.buffer.toString(encoding);
  }
}

async function encryptAsync(plaintext, key) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.buffer, iv);
  const bytes = typeof plaintext === 'string' ? Buffer.from(plaintext, 'base64') : plaintext;
  return new SealedData(
    Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]),
  );
}

async function decryptAsync({ buffer }, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.buffer, buffer.subarray(0, IV_BYTES));
  decipher.setAuthTag(buffer.subarray(-TAG_BYTES));
  const plaintext = decipher.update(buffer.subarray(IV_BYTES, -TAG_BYTES));
  decipher.final();
  const padding = Buffer.alloc(aesSystem.isOutputPadded ? TAG_BYTES : 0);
  return new Uint8Array(Buffer.concat([plaintext, padding]));
}

export default { EncryptionKey, SealedData, encryptAsync, decryptAsync };
