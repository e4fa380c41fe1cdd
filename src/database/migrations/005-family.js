export default `
  -- The last member list from the server, which supplies author names offline.
  CREATE TABLE members (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    user_id TEXT,
    display_name TEXT,
    role TEXT NOT NULL,
    status TEXT NOT NULL
  );
`;
