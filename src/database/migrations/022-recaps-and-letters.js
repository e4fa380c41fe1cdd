export default `
  ALTER TABLE recaps ADD COLUMN is_outdated INTEGER NOT NULL DEFAULT 0;
  -- JSON { story, sentAt, memories }: what story quoted when this device saved it. Not synced.
  ALTER TABLE recaps ADD COLUMN quotations TEXT;

  -- The text model's answer for the recap id, valid while its prompt has prompt_hash. story is NULL
  -- if the answer was unusable. Not synced, because two phones can have different languages.
  CREATE TABLE model_stories (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    prompt_hash TEXT NOT NULL,
    story TEXT
  );

  ALTER TABLE letters ADD COLUMN read_at TEXT;
`;
