export default `
  ALTER TABLE media_items ADD COLUMN checksum TEXT;
  ALTER TABLE media_items ADD COLUMN thumbnail_checksum TEXT;

  -- Files that are absent or have other bytes. A row keeps such a path until a replacement is stored.
  CREATE TABLE damaged_files (path TEXT PRIMARY KEY NOT NULL);
`;
