export default `
  -- owner_id is the primary owner, and author_id the author of the child's record.
  ALTER TABLE children ADD COLUMN author_id TEXT;
  ALTER TABLE children ADD COLUMN is_primary INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE children ADD COLUMN owners TEXT;
  ALTER TABLE children ADD COLUMN synced_account_id TEXT;
  UPDATE children SET
    author_id = iif(role = 'owner', coalesce(owner_id, 'local'), owner_id),
    is_primary = role = 'owner',
    synced_account_id = (
      SELECT value ->> '$' FROM settings
      WHERE settings.id = 'journalAccountId' AND children.id IN (SELECT id FROM sync_bases)
    );

  ALTER TABLE recaps ADD COLUMN author_id TEXT;
  UPDATE recaps SET author_id = (SELECT author_id FROM children WHERE children.id = child_id);
`;
