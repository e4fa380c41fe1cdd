export default `
  -- The backup reminder counts in this index alone.
  CREATE INDEX memories_updated ON memories (child_id, updated_at) WHERE deleted_at IS NULL;

  -- With these, finding the originals to download skips those that a member only views.
  ALTER TABLE media_items ADD COLUMN record_child_id TEXT;
  UPDATE media_items SET record_child_id =
    coalesce((SELECT child_id FROM memories WHERE memories.id = record_id), record_id);
  CREATE INDEX media_items_missing ON media_items (record_child_id) WHERE local_path IS NULL;
  CREATE INDEX memories_author ON memories (author_id, child_id);
`;
