import { hash, randomBytes } from 'node:crypto';
import { deleteToken, findTokenAccountId, insertToken } from '../repositories/tokens.js';

/** Runs inside the caller's transaction. */
export function createToken({ database, getNowMs }, accountId) {
  const token = randomBytes(32).toString('base64url');
  insertToken(database, { tokenHash: hashToken(token), accountId, createdAt: getNowMs() });
  return token;
}

/** Returns the token's account ID, or null. */
export function authenticateToken({ database }, token) {
  return database.readSnapshot(() => findTokenAccountId(database, hashToken(token))) ?? null;
}

export function revokeToken({ database }, token) {
  return database.runTransaction(() => deleteToken(database, hashToken(token)));
}

function hashToken(token) {
  return hash('sha256', token);
}
