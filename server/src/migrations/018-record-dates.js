function buildDateColumn(schema, scope) {
  return `
    DROP INDEX ${schema}.${scope}_memories_by_date;
    ALTER TABLE ${schema}.${scope}_records ADD COLUMN date TEXT;
    UPDATE ${scope}_records SET date = data ->> iif(type = 'recap', 'end', 'date')
    WHERE type IN ('memory', 'recap');
  `;
}

// A push of memories from many dates rewrites most of an index that is ordered by date, which
// doubles its cost. These are ordered by UUIDv7 instead, and a query scans one child's entries.
export default `
  ${buildDateColumn('main', 'shared')}
  ${buildDateColumn('private', 'private')}
  DROP INDEX shared_recaps_by_date;
  CREATE INDEX shared_record_dates ON shared_records (partition_id, type, id DESC, date)
    WHERE date IS NOT NULL;
  CREATE INDEX private.private_record_dates
    ON private_records (partition_id, type, data ->> 'childId', id DESC, date)
    WHERE date IS NOT NULL AND deleted_at IS NULL;
`;
