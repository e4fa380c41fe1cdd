export default `
  -- A deleted child keeps its row, with owner_id NULL, so that its ID is never reused.
  CREATE TABLE children (
    id TEXT PRIMARY KEY,
    owner_id TEXT REFERENCES accounts,
    is_shared INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;

  -- account_id is NULL until the invite is accepted.
  CREATE TABLE memberships (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children,
    account_id TEXT REFERENCES accounts ON DELETE CASCADE,
    role TEXT NOT NULL CHECK (role IN ('owner', 'contributor', 'viewer')),
    status TEXT NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    invite_code TEXT UNIQUE,
    invite_expires_at INTEGER,
    created_at INTEGER NOT NULL,
    UNIQUE (account_id, child_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX memberships_by_child ON memberships (child_id);

  CREATE TABLE recap_deliveries (
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    recap_id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    PRIMARY KEY (account_id, recap_id, revision)
  ) STRICT, WITHOUT ROWID;

  -- A report can quote a private memory, so it stays out of shared.db.
  CREATE TABLE private.reports (
    id TEXT PRIMARY KEY,
    account_id TEXT,
    memory_id TEXT NOT NULL,
    reason TEXT NOT NULL,
    received_at INTEGER NOT NULL,
    note TEXT NOT NULL,
    content TEXT NOT NULL
  ) STRICT;
`;
