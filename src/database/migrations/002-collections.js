export default `
  CREATE TABLE milestones (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    title TEXT NOT NULL,
    info_text TEXT NOT NULL,
    typical_age_months_from INTEGER NOT NULL,
    typical_age_months_to INTEGER NOT NULL,
    updated_at TEXT
  );

  CREATE TABLE recaps (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    period TEXT NOT NULL,
    start TEXT NOT NULL,
    "end" TEXT NOT NULL,
    sent_at TEXT,
    updated_at TEXT,
    is_story_edited INTEGER NOT NULL,
    story TEXT NOT NULL,
    memory_ids TEXT NOT NULL
  );
  CREATE INDEX recaps_child ON recaps (child_id, "end", start);
  -- The check for due recaps counts a period's memories in this index alone.
  CREATE INDEX memories_shared ON memories (child_id, date, updated_at)
    WHERE deleted_at IS NULL AND is_private = 0;

  CREATE TABLE yearbooks (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    year_type TEXT NOT NULL,
    year INTEGER NOT NULL,
    cover_title TEXT NOT NULL,
    is_cover_title_edited INTEGER NOT NULL,
    cover_photo_id TEXT,
    chapters TEXT NOT NULL,
    updated_at TEXT
  );
`;
