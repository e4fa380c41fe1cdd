export default `
  -- One entry per record with changes that the server lacks. An entry without its record is a purge.
  CREATE TABLE outbox (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    child_id TEXT NOT NULL,
    version INTEGER NOT NULL DEFAULT 1,
    failure_count INTEGER NOT NULL DEFAULT 0,
    error_code TEXT
  );
`;
