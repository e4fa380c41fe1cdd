export default `
  -- unsubscribe_token is random, because an email outlives the signing secret, which has no backup.
  -- sent_revision is the child's revision at the last email, or when the emails were turned on.
  CREATE TABLE digests (
    membership_id TEXT PRIMARY KEY REFERENCES memberships ON DELETE CASCADE,
    frequency TEXT NOT NULL CHECK (frequency IN ('daily', 'weekly', 'none')),
    unsubscribe_token TEXT NOT NULL UNIQUE,
    sent_revision INTEGER NOT NULL,
    due_at INTEGER
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX digests_by_due_time ON digests (due_at);

  -- The revision at which the record was first shared. NULL while that is its current revision.
  ALTER TABLE shared_records ADD COLUMN first_revision INTEGER;
  CREATE TRIGGER shared_record_replaced AFTER UPDATE OF revision ON shared_records
  WHEN OLD.first_revision IS NULL AND OLD.data IS NOT NULL BEGIN
    UPDATE shared_records SET first_revision = OLD.revision WHERE rowid = OLD.rowid;
  END;

  CREATE INDEX shared_recaps_by_date ON shared_records (partition_id, data ->> 'end', id)
    WHERE type = 'recap' AND data IS NOT NULL;
`;
