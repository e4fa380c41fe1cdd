export default `
  -- A child's deletion is no longer queued, so the next sync pulls such a child again.
  DELETE FROM outbox WHERE child_id NOT IN (SELECT id FROM children);
  DELETE FROM sync_bases WHERE child_id NOT IN (SELECT id FROM children);
  DELETE FROM sent_changes WHERE child_id NOT IN (SELECT id FROM children);

  -- scope is where the queued version belongs. type_index is the type's index in RECORD_TYPES.
  ALTER TABLE outbox ADD COLUMN scope TEXT NOT NULL DEFAULT 'private';
  ALTER TABLE outbox ADD COLUMN type_index INTEGER NOT NULL DEFAULT 0;
  UPDATE outbox SET scope = 'shared' WHERE type = 'child'
    OR id IN (SELECT id FROM memories WHERE deleted_at IS NULL AND is_private = 0)
    OR id IN (SELECT id FROM recaps WHERE sent_at IS NOT NULL);
  UPDATE outbox SET type_index = 3 WHERE type = 'recap';
  DROP INDEX outbox_order;
  CREATE INDEX outbox_order
    ON outbox (error_code IS NOT NULL, id != child_id, upload_bytes, type_index)
    WHERE NOT is_rejected;
  CREATE INDEX outbox_private ON outbox (scope) WHERE scope = 'private';

  -- An earlier tombstone has no known partition, so every server restore repeats it.
  DELETE FROM tombstones WHERE id IN (SELECT id FROM sync_bases UNION ALL SELECT id FROM outbox);
  ALTER TABLE tombstones ADD COLUMN type TEXT NOT NULL DEFAULT 'memory';
  ALTER TABLE tombstones ADD COLUMN child_id TEXT NOT NULL DEFAULT '';
  ALTER TABLE tombstones ADD COLUMN scope TEXT NOT NULL DEFAULT 'shared';

  -- From a server restore until the partition id has been pulled: the last revision that this device
  -- and the restored server have in common.
  CREATE TABLE common_revisions (id TEXT PRIMARY KEY, revision INTEGER NOT NULL);

  ALTER TABLE memories ADD COLUMN copy_reason TEXT;

  -- Measures how long a memory has been in Recently deleted while sync is off.
  CREATE TABLE deletion_timers (
    id TEXT PRIMARY KEY REFERENCES memories ON DELETE CASCADE,
    deleted_at TEXT NOT NULL,
    checked_at TEXT NOT NULL,
    elapsed_ms INTEGER NOT NULL,
    longest_interval_ms INTEGER NOT NULL
  );
`;
