import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC of the array `values`. Its first element names the purpose. */
export function createSignature(secret, values) {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest('hex');
}

export function isValidSignature(secret, values, signature) {
  const expected = Buffer.from(createSignature(secret, values));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
