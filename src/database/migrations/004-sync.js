export default `
  -- One entry per record with changes that the server lacks. An entry without its record is a purge.
  -- A rejected entry is not sent again until the record changes or the user retries.
  -- upload_bytes is the size of the originals that the base lacked when the record was queued.
  -- former_base is the scope and revision that the base had before a server restore.
  -- synced_epoch is set while a row from a JSON export is unedited: the serverEpoch that had it.
  CREATE TABLE outbox (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    child_id TEXT NOT NULL,
    version INTEGER NOT NULL DEFAULT 1,
    failure_count INTEGER NOT NULL DEFAULT 0,
    error_code TEXT,
    is_rejected INTEGER NOT NULL DEFAULT 0,
    upload_bytes INTEGER NOT NULL DEFAULT 0,
    former_base TEXT,
    synced_epoch TEXT
  );
  -- The order of selectNextEntries, so that a round does not sort the whole outbox.
  CREATE INDEX outbox_order
    ON outbox (error_code IS NOT NULL, type != 'child', upload_bytes, type = 'recap')
    WHERE NOT is_rejected;

  -- The server's version of each synced record, as this device last saw it.
  CREATE TABLE sync_bases (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL,
    scope TEXT NOT NULL,
    revision INTEGER NOT NULL,
    author_id TEXT,
    data TEXT NOT NULL
  );
  CREATE INDEX sync_bases_child ON sync_bases (child_id);

  -- Records that the server has deleted. Without is_purge, the memory has left the shared scope, and
  -- its author can share it again.
  CREATE TABLE tombstones (id TEXT PRIMARY KEY, revision INTEGER NOT NULL, is_purge INTEGER NOT NULL);

  -- Changes whose result is unknown. id is the record, and version is that of its outbox entry.
  CREATE TABLE sent_changes (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL,
    scope TEXT NOT NULL,
    version INTEGER,
    change TEXT NOT NULL
  );

  -- id is a child for its shared partition, or 'private'.
  CREATE TABLE sync_cursors (id TEXT PRIMARY KEY, revision INTEGER NOT NULL);
`;
