function buildRecordStore(schema, scope) {
  return `
    CREATE TABLE ${schema}.${scope}_partitions (
      id TEXT PRIMARY KEY,
      revision INTEGER NOT NULL DEFAULT 0,
      media_bytes INTEGER NOT NULL DEFAULT 0
    ) STRICT, WITHOUT ROWID;

    -- data is JSON, or NULL for a tombstone.
    CREATE TABLE ${schema}.${scope}_records (
      id TEXT NOT NULL,
      partition_id TEXT NOT NULL REFERENCES ${scope}_partitions ON DELETE CASCADE,
      revision INTEGER NOT NULL,
      type TEXT NOT NULL,
      author_id TEXT NOT NULL,
      data TEXT,
      PRIMARY KEY (id, partition_id)
    ) STRICT;
    CREATE INDEX ${schema}.${scope}_records_by_revision ON ${scope}_records (partition_id, revision);

    CREATE TABLE ${schema}.${scope}_applied_changes (
      account_id TEXT NOT NULL,
      change_id TEXT NOT NULL,
      revision INTEGER NOT NULL,
      PRIMARY KEY (account_id, change_id)
    ) STRICT, WITHOUT ROWID;

    -- record_id is NULL until a record references the file.
    CREATE TABLE ${schema}.${scope}_media (
      partition_id TEXT NOT NULL REFERENCES ${scope}_partitions ON DELETE CASCADE,
      remote_key TEXT NOT NULL,
      record_id TEXT,
      uploader_id TEXT NOT NULL,
      content_type TEXT NOT NULL,
      total_bytes INTEGER NOT NULL,
      received_bytes INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      PRIMARY KEY (partition_id, remote_key)
    ) STRICT, WITHOUT ROWID;

    -- media_bytes lets a quota check read one row per partition. total_bytes is never updated.
    CREATE TRIGGER ${schema}.${scope}_media_inserted AFTER INSERT ON ${scope}_media BEGIN
      UPDATE ${scope}_partitions SET media_bytes = media_bytes + NEW.total_bytes
      WHERE id = NEW.partition_id;
    END;
    CREATE TRIGGER ${schema}.${scope}_media_deleted AFTER DELETE ON ${scope}_media BEGIN
      UPDATE ${scope}_partitions SET media_bytes = media_bytes - OLD.total_bytes
      WHERE id = OLD.partition_id;
    END;
  `;
}

export default `
  ${buildRecordStore('main', 'shared')}
  ${buildRecordStore('private', 'private')}
  CREATE INDEX shared_recaps ON shared_records (partition_id) WHERE type = 'recap';
`;
