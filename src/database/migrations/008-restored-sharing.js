export default `
  -- Set for a row from a JSON export that the server can hold in the shared scope.
  ALTER TABLE outbox ADD COLUMN may_be_shared INTEGER NOT NULL DEFAULT 0;
`;
