export default `
  -- is_media_marked becomes 1 once the media directory holds media_store_id in its marker file.
  ALTER TABLE server_state ADD COLUMN media_store_id TEXT NOT NULL DEFAULT '';
  ALTER TABLE server_state ADD COLUMN is_media_marked INTEGER NOT NULL DEFAULT 0;
  UPDATE server_state SET media_store_id = lower(hex(randomblob(16)));
`;
