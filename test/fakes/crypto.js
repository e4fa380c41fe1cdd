import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomFillSync,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

async function hashText(text) {
  return createHash('sha256').update(text).digest('base64');
}

export function createFakeCrypto() {
  return {
    getRandomBytes: (byteCount) => randomFillSync(new Uint8Array(byteCount)),
    generateKey: async () => randomBytes(KEY_BYTES).toString('base64'),
    hashText,
    deriveKey: hashText,
    async encryptText(text, key) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
      const parts = [iv, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(parts).toString('base64');
    },
    async decryptText(ciphertext, key) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const iv = bytes.subarray(0, IV_BYTES);
      const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
      return Buffer.concat(parts).toString('utf8');
    },
  };
}
