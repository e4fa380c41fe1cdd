export default `
  -- Orders the cache of originals. The key that was opened last has the highest sequence_number.
  CREATE TABLE opened_originals (
    sequence_number INTEGER PRIMARY KEY,
    remote_key TEXT NOT NULL UNIQUE
  );

  -- Originals that were removed to free space, and that background downloads therefore skip.
  CREATE TABLE evicted_originals (remote_key TEXT PRIMARY KEY NOT NULL);
`;
