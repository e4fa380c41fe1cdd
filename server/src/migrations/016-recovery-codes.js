export default `
  CREATE TABLE private.recovery_codes (
    id INTEGER PRIMARY KEY,
    account_id TEXT NOT NULL REFERENCES private_partitions ON DELETE CASCADE,
    code TEXT NOT NULL,
    UNIQUE (account_id, code)
  ) STRICT;
`;
