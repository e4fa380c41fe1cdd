export default `
  -- The children whose shared partition this device has pulled completely at least once.
  CREATE TABLE pulled_children (id TEXT PRIMARY KEY REFERENCES children ON DELETE CASCADE);

  -- A row outlives its record, so that one that is hidden and shared again is not news twice.
  CREATE TABLE news (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES pulled_children ON DELETE CASCADE,
    type TEXT NOT NULL,
    revision INTEGER NOT NULL,
    is_seen INTEGER NOT NULL
  );
  CREATE INDEX news_unseen ON news (child_id) WHERE NOT is_seen;
`;
