function buildMediaStore(schema, scope) {
  return `
    -- path is relative to the media directory. The rows of several partitions can hold one path.
    ALTER TABLE ${schema}.${scope}_media ADD COLUMN path TEXT NOT NULL DEFAULT '';
    UPDATE ${scope}_media SET path = concat(
      '${scope}/', partition_id, '/', remote_key, iif(received_bytes < total_bytes, '.part', ''));
    CREATE INDEX ${schema}.${scope}_media_by_path ON ${scope}_media (path);

    -- is_missing is 1 while the partition has no complete file for remote_key.
    CREATE TABLE ${schema}.${scope}_media_references (
      partition_id TEXT NOT NULL REFERENCES ${scope}_partitions ON DELETE CASCADE,
      remote_key TEXT NOT NULL,
      record_id TEXT NOT NULL,
      is_missing INTEGER NOT NULL,
      PRIMARY KEY (partition_id, remote_key, record_id)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX ${schema}.${scope}_missing_media ON ${scope}_media_references (partition_id)
      WHERE is_missing;
    INSERT INTO ${scope}_media_references
      SELECT partition_id, remote_key, record_id, 0 FROM ${scope}_media WHERE record_id IS NOT NULL;
    ALTER TABLE ${schema}.${scope}_media DROP COLUMN record_id;

    -- The deletion queue. A path enters it in the transaction that deletes a row with that path.
    CREATE TABLE ${schema}.${scope}_released_paths (id INTEGER PRIMARY KEY, path TEXT NOT NULL) STRICT;
    CREATE TRIGGER ${schema}.${scope}_media_released AFTER DELETE ON ${scope}_media BEGIN
      INSERT INTO ${scope}_released_paths (path) VALUES (OLD.path);
    END;

    -- An upload without a declared size has total_bytes 0 until it ends.
    CREATE TRIGGER ${schema}.${scope}_media_resized AFTER UPDATE OF total_bytes ON ${scope}_media
    WHEN NEW.total_bytes <> OLD.total_bytes BEGIN
      UPDATE ${scope}_partitions SET media_bytes = media_bytes + NEW.total_bytes - OLD.total_bytes
      WHERE id = NEW.partition_id;
    END;
  `;
}

export default `
  ${buildMediaStore('main', 'shared')}
  ${buildMediaStore('private', 'private')}
`;
