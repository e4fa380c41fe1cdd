export default `
  -- wrapped_key is the row's key, encrypted with the recovery code.
  CREATE TABLE letters (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    unlock_date TEXT NOT NULL,
    created_at TEXT NOT NULL,
    wrapped_key TEXT,
    ciphertext TEXT NOT NULL
  );

  CREATE TABLE letter_drafts (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE ON UPDATE CASCADE,
    wrapped_key TEXT NOT NULL,
    ciphertext TEXT NOT NULL
  );

  -- The secure store cannot be listed, so the ID of a deleted row stays here until its key is gone.
  CREATE TABLE released_letter_keys (id TEXT PRIMARY KEY NOT NULL);
  CREATE TRIGGER release_letter_key AFTER DELETE ON letters BEGIN
    INSERT INTO released_letter_keys SELECT old.id WHERE old.id NOT IN released_letter_keys;
  END;
  CREATE TRIGGER release_letter_draft_key AFTER DELETE ON letter_drafts BEGIN
    INSERT INTO released_letter_keys SELECT old.id WHERE old.id NOT IN released_letter_keys;
  END;
`;
