export default `
  -- wrapped_key is the letter's key, encrypted with the recovery code.
  CREATE TABLE letters (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    unlock_date TEXT NOT NULL,
    created_at TEXT NOT NULL,
    wrapped_key TEXT,
    ciphertext TEXT NOT NULL
  );
`;
