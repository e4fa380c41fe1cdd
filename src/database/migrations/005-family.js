export default `
  -- The last member list from the server, which supplies author names offline. Only the owner's
  -- devices get email and the columns of a pending invite.
  CREATE TABLE members (
    id TEXT PRIMARY KEY,
    child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
    user_id TEXT,
    display_name TEXT,
    role TEXT NOT NULL,
    status TEXT NOT NULL,
    email TEXT,
    invite_code TEXT,
    invite_url TEXT,
    expires_at TEXT
  );

  -- content is a copy of the reported memory, kept only until sent_at is set.
  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    memory_id TEXT NOT NULL,
    reason TEXT NOT NULL,
    note TEXT NOT NULL,
    sent_at TEXT,
    content TEXT
  );
`;
