export default `
  -- The result of the type's getUniqueKey, or NULL.
  ALTER TABLE shared_records ADD COLUMN unique_key TEXT;
  UPDATE shared_records SET unique_key = concat(data ->> 'period', ':', data ->> 'start')
    WHERE type = 'recap' AND data IS NOT NULL;
  CREATE INDEX shared_records_by_unique_key ON shared_records (partition_id, type, unique_key)
    WHERE unique_key IS NOT NULL;

  CREATE INDEX children_by_owner ON children (owner_id);
`;
