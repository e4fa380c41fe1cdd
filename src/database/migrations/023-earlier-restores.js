export default `
  -- Sets may_be_shared for an export that 1.0.0 restored. A restore deletes its child's cursor, so a
  -- shared child without one has not been pulled since.
  UPDATE outbox SET may_be_shared = 1
  WHERE type IN ('memory', 'recap') AND (scope = 'shared' OR synced_epoch IS NULL)
    AND id NOT IN (SELECT id FROM sync_bases)
    AND child_id IN (SELECT id FROM children WHERE shared_cloud EXCEPT SELECT id FROM sync_cursors);
`;
