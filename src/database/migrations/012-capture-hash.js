export default `
  ALTER TABLE media_items ADD COLUMN capture_hash TEXT;
  CREATE INDEX media_items_capture_hash ON media_items (capture_hash) WHERE capture_hash IS NOT NULL;
`;
