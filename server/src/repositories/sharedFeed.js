import { parseRecord, RECORD_COLUMNS } from './sync/records.js';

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

// The indexes shared_memories_by_year and shared_recaps_by_year hold the year of these.
const DATE_EXPRESSIONS = { memory: "data ->> 'date'", recap: "data ->> 'end'" };
const FIRST_PAGE_CURSOR = { date: '9999-12-31', id: '' };

/** Returns the count by type, without the types that have no new record. */
export function countNewRecords(database, { childId, accountId, since }) {
  const sql = `SELECT type, count(*) ${FROM_NEW_RECORDS} GROUP BY type`;
  return Object.fromEntries(database.getStatement(sql).raw().all({ childId, accountId, since }));
}

/**
 * Lists memories or recaps after `cursor`, newest first, each with its `date`. With `since`, lists
 * only those that are new or have a new comment.
 */
export function listFeedRecords(database, type, { cursor = FIRST_PAGE_CURSOR, ...query }) {
  const date = DATE_EXPRESSIONS[type];
  const year = `substr(${date}, 1, 4)`;
  const source = query.since === undefined ? 'shared_records' : NEW_OR_COMMENTED_RECORDS;
  const sql = `
    SELECT ${RECORD_COLUMNS}, ${date} AS date FROM ${source}
    WHERE partition_id = :childId AND type = '${type}' AND data IS NOT NULL
      AND ${year} <= substr(:date, 1, 4) AND (${date}, id) < (:date, :id)
    ORDER BY ${year} DESC, ${date} DESC, id DESC LIMIT :limit`;
  const rows = database.getStatement(sql).all({ ...query, ...cursor });
  return rows.map(parseRecord);
}

/** Makes every record that is now hidden count as new when it is shared. */
export function resetFirstRevisions(database, childId) {
  const sql =
    'UPDATE shared_records SET first_revision = NULL WHERE partition_id = ? AND data IS NULL';
  database.getStatement(sql).run(childId);
}
