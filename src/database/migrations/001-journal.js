export default `
  CREATE TABLE settings (id TEXT PRIMARY KEY, value TEXT);

  CREATE TABLE children (
    id TEXT PRIMARY KEY,
    owner_id TEXT,
    name TEXT NOT NULL,
    birth_date TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT,
    role TEXT NOT NULL,
    access_status TEXT NOT NULL,
    owner_plan TEXT NOT NULL,
    shared_cloud INTEGER NOT NULL
  );

  CREATE TABLE memories (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    author_id TEXT,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    is_private INTEGER NOT NULL,
    is_conflict_copy INTEGER NOT NULL,
    has_visual_media INTEGER NOT NULL,
    has_audio INTEGER NOT NULL,
    milestone_id TEXT,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    title_suggested INTEGER NOT NULL,
    title TEXT NOT NULL,
    search_text TEXT NOT NULL,
    body TEXT NOT NULL
  );
  -- One index per Timeline filter, so a page costs the same however rare its memories are.
  CREATE INDEX memories_all ON memories (child_id, date, id) WHERE deleted_at IS NULL;
  CREATE INDEX memories_photos ON memories (child_id, date, id)
    WHERE deleted_at IS NULL AND has_visual_media = 1;
  CREATE INDEX memories_voice ON memories (child_id, date, id)
    WHERE deleted_at IS NULL AND has_audio = 1;
  CREATE INDEX memories_quotes ON memories (child_id, date, id)
    WHERE deleted_at IS NULL AND kind = 'quote';
  CREATE INDEX memories_milestones ON memories (child_id, date, id)
    WHERE deleted_at IS NULL AND kind = 'milestone';
  -- Holds every column that a search tests, so a search reads only the matching rows of the table.
  -- Only a search states the last condition, which keeps other queries off this wide index.
  CREATE INDEX memories_search
    ON memories (child_id, date, id, kind, has_visual_media, has_audio, search_text)
    WHERE deleted_at IS NULL AND search_text != '';
  CREATE INDEX memories_deleted ON memories (deleted_at) WHERE deleted_at IS NOT NULL;

  -- record_id is a memory, or a child for its avatar. A path is relative to the document directory,
  -- and null while the file is not on this device.
  CREATE TABLE media_items (
    record_id TEXT NOT NULL,
    item_index INTEGER NOT NULL,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    remote_key TEXT NOT NULL,
    thumbnail_key TEXT,
    local_path TEXT,
    thumbnail_path TEXT,
    content_type TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    width INTEGER,
    height INTEGER,
    duration_sec REAL,
    source_hash TEXT,
    PRIMARY KEY (record_id, item_index)
  );
  CREATE INDEX media_items_local_path ON media_items (local_path);
  CREATE INDEX media_items_thumbnail_path ON media_items (thumbnail_path);
  CREATE INDEX media_items_source_hash ON media_items (source_hash) WHERE source_hash IS NOT NULL;

  CREATE TRIGGER delete_avatar AFTER DELETE ON children BEGIN
    DELETE FROM media_items WHERE record_id = old.id;
  END;
  CREATE TRIGGER delete_memory_media AFTER DELETE ON memories BEGIN
    DELETE FROM media_items WHERE record_id = old.id;
  END;

  -- Files that lost a reference. The row commits with that loss, so a file is still deleted when
  -- the process ends right after the commit.
  CREATE TABLE released_files (path TEXT PRIMARY KEY NOT NULL);
  CREATE TRIGGER release_media_files AFTER DELETE ON media_items BEGIN
    INSERT INTO released_files
    SELECT path FROM (SELECT old.local_path AS path UNION SELECT old.thumbnail_path)
    WHERE path IS NOT NULL AND path NOT IN released_files;
  END;

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    content TEXT NOT NULL
  );
`;
