export default `
  CREATE INDEX shared_memories_by_date ON shared_records (partition_id, data ->> 'date')
    WHERE type = 'memory' AND data IS NOT NULL;
  CREATE INDEX private.private_memories_by_date
    ON private_records (partition_id, data ->> 'childId', data ->> 'date')
    WHERE type = 'memory' AND data IS NOT NULL AND deleted_at IS NULL;
`;
