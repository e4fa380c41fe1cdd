function buildTrigger(name, event, childId, date) {
  return `
    CREATE TRIGGER ${name} AFTER ${event} BEGIN
      UPDATE recap_checks SET unchecked_from = min(unchecked_from, ${date}), version = version + 1
      WHERE id = ${childId};
    END;
  `;
}

export default `
  -- No period of the child id that ends before unchecked_from has changed since its recap was checked.
  -- version tells a finished check whether something changed while it ran.
  CREATE TABLE recap_checks (
    id TEXT PRIMARY KEY REFERENCES children ON DELETE CASCADE,
    unchecked_from TEXT NOT NULL DEFAULT '',
    version INTEGER NOT NULL DEFAULT 0
  );
  ${buildTrigger('recheck_added_memory', 'INSERT ON memories', 'new.child_id', 'new.date')}
  ${buildTrigger('recheck_edited_memory', 'UPDATE ON memories', 'new.child_id', 'old.date, new.date')}
  ${buildTrigger('recheck_purged_memory', 'DELETE ON memories', 'old.child_id', 'old.date')}
  ${buildTrigger('recheck_added_recap', 'INSERT ON recaps', 'new.child_id', 'new."end"')}
  ${buildTrigger('recheck_edited_recap', 'UPDATE ON recaps', 'new.child_id', 'new."end"')}
  ${buildTrigger('recheck_purged_recap', 'DELETE ON recaps', 'old.child_id', 'old."end"')}
  ${buildTrigger('recheck_edited_child', 'UPDATE ON children', 'new.id', "''")}

  -- The backup reminder counts in this index alone.
  CREATE INDEX memories_updated ON memories (child_id, updated_at) WHERE deleted_at IS NULL;

  -- With these, finding the originals to download skips those that a member only views.
  ALTER TABLE media_items ADD COLUMN record_child_id TEXT;
  UPDATE media_items SET record_child_id =
    coalesce((SELECT child_id FROM memories WHERE memories.id = record_id), record_id);
  CREATE INDEX media_items_missing ON media_items (record_child_id) WHERE local_path IS NULL;
  CREATE INDEX memories_author ON memories (author_id, child_id);
`;
