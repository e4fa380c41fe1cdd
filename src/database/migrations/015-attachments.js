export default `
  -- memory_id is no foreign key, because an edited memory is pulled after its attachments.
  CREATE TABLE comments (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    memory_id TEXT NOT NULL,
    author_id TEXT,
    created_at TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX comments_memory ON comments (memory_id, created_at, id);

  CREATE TABLE reactions (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    memory_id TEXT NOT NULL,
    author_id TEXT,
    created_at TEXT NOT NULL
  );
  CREATE INDEX reactions_memory ON reactions (memory_id, author_id);

  -- The record that a queued attachment waits for. NULL for a purge.
  ALTER TABLE outbox ADD COLUMN parent_id TEXT;

  ALTER TABLE reports ADD COLUMN comment_id TEXT;
`;
