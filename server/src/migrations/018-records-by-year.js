// With the whole date as its key, a push of memories from many dates rewrites most of the index,
// which doubles its cost. With the year, it appends to a few pages, and a query sorts one year.
export default `
  DROP INDEX shared_memories_by_date;
  DROP INDEX shared_recaps_by_date;
  DROP INDEX private.private_memories_by_date;
  CREATE INDEX shared_memories_by_year
    ON shared_records (partition_id, substr(data ->> 'date', 1, 4))
    WHERE type = 'memory' AND data IS NOT NULL;
  CREATE INDEX shared_recaps_by_year ON shared_records (partition_id, substr(data ->> 'end', 1, 4))
    WHERE type = 'recap' AND data IS NOT NULL;
  CREATE INDEX private.private_memories_by_year
    ON private_records (partition_id, data ->> 'childId', substr(data ->> 'date', 1, 4))
    WHERE type = 'memory' AND data IS NOT NULL AND deleted_at IS NULL;
`;
