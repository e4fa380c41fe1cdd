export default `
  ALTER TABLE memories ADD COLUMN link_id TEXT;
  CREATE INDEX memories_linked ON memories (link_id) WHERE link_id IS NOT NULL;
  CREATE INDEX media_items_remote_key ON media_items (remote_key);

  -- For the purge of a moved record: the record whose acknowledgement it waits for.
  ALTER TABLE outbox ADD COLUMN destination_id TEXT;
  CREATE INDEX outbox_destination ON outbox (destination_id) WHERE destination_id IS NOT NULL;

  -- Merged children that the server still has. fingerprint describes their records after the merge.
  CREATE TABLE pending_merges (
    id TEXT PRIMARY KEY REFERENCES children ON DELETE CASCADE,
    destination_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    fingerprint TEXT NOT NULL
  );
`;
