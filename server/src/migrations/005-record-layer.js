export default `
  -- earlier_visibility is the owner's choice at the first invite. deleted_at is set while the owner
  -- can restore the child.
  ALTER TABLE children ADD COLUMN earlier_visibility TEXT;
  ALTER TABLE children ADD COLUMN deleted_at INTEGER;

  -- The child's name and birth date as JSON, as they were when the member was removed.
  ALTER TABLE memberships ADD COLUMN child_profile TEXT;

  -- When the server received a record that is in Recently deleted.
  ALTER TABLE private.private_records ADD COLUMN deleted_at INTEGER;
  UPDATE private_records SET deleted_at = unixepoch() * 1000 WHERE data ->> 'deletedAt' IS NOT NULL;
  CREATE INDEX private.private_records_deleted ON private_records (deleted_at)
    WHERE deleted_at IS NOT NULL;

  -- record_id leaves the shared scope together with the memory source_id.
  CREATE TABLE shared_record_sources (
    partition_id TEXT NOT NULL REFERENCES shared_partitions ON DELETE CASCADE,
    source_id TEXT NOT NULL,
    record_id TEXT NOT NULL,
    PRIMARY KEY (partition_id, source_id, record_id)
  ) STRICT, WITHOUT ROWID;
  INSERT OR IGNORE INTO shared_record_sources
    SELECT partition_id, source.value, record.id
    FROM shared_records AS record, json_each(record.data, '$.memoryIds') AS source
    WHERE record.type = 'recap';
  DROP INDEX shared_recaps;

  -- The last revision of each partition that this database has from an earlier epoch.
  CREATE TABLE restore_points (
    partition_id TEXT NOT NULL,
    epoch TEXT NOT NULL,
    revision INTEGER NOT NULL,
    PRIMARY KEY (partition_id, epoch)
  ) STRICT, WITHOUT ROWID;
`;
