export default `
  CREATE TABLE server_state (epoch TEXT NOT NULL) STRICT;
  INSERT INTO server_state VALUES (lower(hex(randomblob(16))));

  CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    display_name TEXT,
    language TEXT NOT NULL,
    created_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE tokens (
    token_hash TEXT PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    created_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE sign_in_states (
    email TEXT PRIMARY KEY,
    language TEXT,
    code_hash TEXT,
    code_expires_at INTEGER NOT NULL,
    failure_count INTEGER NOT NULL,
    locked_until INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE attempts (
    id INTEGER PRIMARY KEY,
    subject_hash TEXT NOT NULL,
    expires_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX attempts_by_subject ON attempts (subject_hash);

  -- An operator's grant has store 'operator', the account ID as purchase_id, and no receipt.
  -- purchased_at is the start of the receipt's billing period, if the store's receipts have one.
  CREATE TABLE purchases (
    store TEXT NOT NULL,
    purchase_id TEXT NOT NULL,
    account_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE,
    period TEXT,
    expires_at INTEGER NOT NULL,
    purchased_at INTEGER,
    receipt TEXT,
    PRIMARY KEY (store, purchase_id)
  ) STRICT;
  CREATE INDEX purchases_by_account ON purchases (account_id, expires_at);

  CREATE TABLE replaced_purchases (
    store TEXT NOT NULL,
    purchase_id TEXT NOT NULL,
    PRIMARY KEY (store, purchase_id)
  ) STRICT, WITHOUT ROWID;
`;
