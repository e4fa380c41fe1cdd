import { hash, randomBytes, randomUUID } from 'node:crypto';
import {
  deleteToken,
  findActiveToken,
  insertToken,
  listActiveTokens,
  updateTokenUse,
} from '../../repositories/account/tokens.js';
import { DAY_MS, formatTimestamp, HOUR_MS } from '../../utils/time.js';

// A token is one signed-in device, and a session is its `{ accountId, deviceId }`. A token's kind
// is 'app' or 'browser', and it authenticates only as that kind.

const IDLE_LIFETIME_MS = 365 * DAY_MS;
const LAST_SEEN_RESOLUTION_MS = HOUR_MS;

/** Runs inside the caller's transaction. */
export function createToken({ database, getNowMs }, accountId, { kind = 'app', name } = {}) {
  const token = randomBytes(32).toString('base64url');
  insertToken(database, {
    tokenHash: hashToken(token),
    deviceId: randomUUID(),
    accountId,
    kind,
    name: name || null,
    ...buildTokenUse(getNowMs()),
  });
  return token;
}

/** Returns the token's session, or null. */
export function authenticateToken({ database, getNowMs, log }, token, kind) {
  const nowMs = getNowMs();
  const tokenHash = hashToken(token);
  const row = database.readSnapshot(() => findActiveToken(database, { tokenHash, kind, nowMs }));
  if (!row) return null;
  const { accountId, deviceId, lastSeenAt } = row;
  if (nowMs - lastSeenAt >= LAST_SEEN_RESOLUTION_MS) {
    // Not awaited: a read must neither wait for a running backup nor fail on a full disk.
    database
      .runTransaction(() => updateTokenUse(database, deviceId, buildTokenUse(nowMs)))
      .catch((error) => log.error({ err: error }, 'updating lastSeenAt failed'));
  }
  return { accountId, deviceId };
}

export function listDevices({ database, getNowMs }, { accountId, deviceId }) {
  return listActiveTokens(database, { accountId, deviceId, nowMs: getNowMs() }).map((token) => ({
    id: token.deviceId,
    name: token.name,
    lastSeenAt: formatTimestamp(token.lastSeenAt),
    isCurrent: token.deviceId === deviceId,
  }));
}

/** Changes nothing unless `deviceId` is a device of `accountId`. */
export function revokeToken({ database }, { accountId, deviceId }) {
  return database.runTransaction(() => deleteToken(database, { accountId, deviceId }));
}

function buildTokenUse(nowMs) {
  return { lastSeenAt: nowMs, expiresAt: nowMs + IDLE_LIFETIME_MS };
}

function hashToken(token) {
  return hash('sha256', token);
}
