function buildDateColumn(schema, scope) {
  return `
    DROP INDEX ${schema}.${scope}_memories_by_date;
    ALTER TABLE ${schema}.${scope}_records ADD COLUMN date TEXT;
    UPDATE ${scope}_records SET date = data ->> iif(type = 'recap', 'end', 'date')
    WHERE type IN ('memory', 'recap');
  `;
}

// With the whole date as its key, a push of memories from many dates rewrites most of an index,
// which doubles its cost. With the year, it appends to a few pages, and a query sorts one year.
export default `
  ${buildDateColumn('main', 'shared')}
  ${buildDateColumn('private', 'private')}
  DROP INDEX shared_recaps_by_date;
  CREATE INDEX shared_records_by_year ON shared_records (partition_id, type, substr(date, 1, 4))
    WHERE date IS NOT NULL;
  CREATE INDEX private.private_records_by_year
    ON private_records (partition_id, type, data ->> 'childId', substr(date, 1, 4))
    WHERE date IS NOT NULL AND deleted_at IS NULL;
`;
