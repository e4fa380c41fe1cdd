import { buildNewestSql, parseRecord, RECORD_COLUMNS } from './sync/records.js';

// What the family page and the digests read. No query here touches the private scope.

// A record is new to :accountId if someone else first shared it after the revision :since.
const FROM_NEW_RECORDS = `
  FROM shared_records INDEXED BY shared_records_by_revision
  WHERE partition_id = :childId AND revision > :since
    AND coalesce(first_revision, revision) > :since
    AND data IS NOT NULL AND author_id <> :accountId AND type IN ('memory', 'comment', 'recap')`;

// CROSS JOIN makes SQLite start from the few new records, instead of scanning all by date.
const NEW_OR_COMMENTED_RECORDS = `
  (SELECT DISTINCT coalesce(parent_id, id) AS id ${FROM_NEW_RECORDS})
  CROSS JOIN shared_records USING (id)`;

const FIRST_PAGE_CURSOR = { date: '9999-12-31', id: '' };

/** Returns the count by type, without the types that have no new record. */
export function countNewRecords(database, { childId, accountId, since }) {
  const sql = `SELECT type, count(*) ${FROM_NEW_RECORDS} GROUP BY type`;
  return Object.fromEntries(database.getStatement(sql).raw().all({ childId, accountId, since }));
}

/**
 * Lists memories or recaps after `cursor`, newest first, each with its `date`. With `since`, lists
 * only those that are new or have a new comment. `date IS NOT NULL` selects `shared_record_dates`.
 */
export function listFeedRecords(database, type, { cursor = FIRST_PAGE_CURSOR, ...query }) {
  const source = query.since === undefined ? 'shared_records' : NEW_OR_COMMENTED_RECORDS;
  const sql = buildNewestSql(
    `${RECORD_COLUMNS}, date`,
    `${source} WHERE partition_id = :childId AND type = :type
      AND date IS NOT NULL AND (date, id) < (:date, :id)`,
  );
  const rows = database.getScopedStatement('shared', sql).all({ ...query, ...cursor, type });
  return rows.map(parseRecord);
}

/** Makes every record that is now hidden count as new when it is shared. */
export function resetFirstRevisions(database, childId) {
  const sql =
    'UPDATE shared_records SET first_revision = NULL WHERE partition_id = ? AND data IS NULL';
  database.getStatement(sql).run(childId);
}
