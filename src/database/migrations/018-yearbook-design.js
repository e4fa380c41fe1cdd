export default `
  ALTER TABLE yearbooks ADD COLUMN theme TEXT;
  ALTER TABLE yearbooks ADD COLUMN dedication TEXT;
  ALTER TABLE yearbooks ADD COLUMN has_captions TEXT;
  ALTER TABLE yearbooks ADD COLUMN private_memories TEXT;
  ALTER TABLE yearbooks ADD COLUMN quoted_passages TEXT;
  ALTER TABLE media_items ADD COLUMN capture_minute_key INTEGER;
`;
