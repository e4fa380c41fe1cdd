import { randomUUID } from 'node:crypto';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export default function addDevices(connection) {
  const tokens = connection.prepare('SELECT * FROM tokens').all();
  connection.exec(`
    DROP TABLE tokens;
    CREATE TABLE tokens (
      token_hash TEXT PRIMARY KEY,
      device_id TEXT NOT NULL UNIQUE,
      account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('app', 'browser')),
      name TEXT,
      last_seen_at INTEGER NOT NULL,
      expires_at INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX tokens_by_account ON tokens (account_id);
  `);

  // The last use of an existing token is unknown, so its year starts now.
  const expiresAt = Date.now() + YEAR_MS;
  const insertToken = connection.prepare(`
    INSERT INTO tokens
    VALUES (:token_hash, :deviceId, :account_id, 'app', NULL, :created_at, :expiresAt)`);
  for (const token of tokens) insertToken.run({ ...token, deviceId: randomUUID(), expiresAt });
}
