import { listIds } from '../utils/collections.js';
import { defineTable, IN_LIST } from './table.js';

/** The key in a commit's changes that lists newly queued records, without acknowledged ones. */
export const QUEUED_RECORDS = 'queuedRecords';

export const outboxTable = defineTable({
  name: 'outbox',
  fields: [
    'id',
    'type',
    'childId',
    'version',
    'failureCount',
    'errorCode',
    'isRejected',
    'formerBase',
    'syncedEpoch',
  ],
  booleanFields: ['isRejected'],
  jsonFields: ['formerBase'],
});

// A deleted child's other entries look like purges. They wait, because the deletion can be cancelled.
const IS_SENDABLE = `(
  outbox.child_id IN (SELECT id FROM children WHERE access_status = 'active')
  OR outbox.type = 'child' AND outbox.id NOT IN (SELECT id FROM children)
)`;

/** Queues `rows` for the next push. `version` tells an acknowledgement that the row changed again. */
export async function enqueueChanges(transaction, type, rows) {
  const entries = rows.map((row) => ({
    id: row.id,
    childId: type === 'child' ? row.id : row.childId,
  }));
  await transaction.runStatement(
    `INSERT INTO outbox (id, type, child_id, upload_bytes)
     SELECT value ->> 'id', ?, value ->> 'childId', (
       SELECT total(bytes) FROM media_items
       WHERE record_id = value ->> 'id' AND NOT EXISTS (
         SELECT 1 FROM sync_bases WHERE sync_bases.id = record_id AND instr(data, remote_key)
       )
     )
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE
       SET version = version + 1, failure_count = 0, error_code = NULL, is_rejected = 0,
         upload_bytes = excluded.upload_bytes, synced_epoch = NULL`,
    [type, JSON.stringify(entries)],
  );
  transaction.markChanged('outbox', listIds(rows));
  transaction.markChanged(QUEUED_RECORDS, listIds(rows));
}

/**
 * Returns the entries to push next, smallest upload first. A child's records wait until the server
 * has the child, and a recap follows the memories that it can list.
 */
export function selectNextEntries(database, limit) {
  return outboxTable.selectRows(
    database,
    `WHERE NOT is_rejected AND ${IS_SENDABLE}
       AND (type = 'child' OR child_id IN (SELECT id FROM sync_bases))
     ORDER BY error_code IS NOT NULL, type != 'child', upload_bytes, type = 'recap', rowid
     LIMIT ?`,
    [limit],
  );
}

/** Returns `{ pendingCount, failedCount, errorCode }`. */
export function selectOutboxSummary(database) {
  return database.getRow(
    `SELECT count(*) AS pendingCount, count(error_code) AS failedCount, max(error_code) AS errorCode
     FROM outbox WHERE ${IS_SENDABLE}`,
  );
}

export async function sumUploadBytes(database) {
  const { byteCount } = await database.getRow(
    `SELECT total(upload_bytes) AS byteCount FROM outbox WHERE NOT is_rejected AND ${IS_SENDABLE}`,
  );
  return byteCount;
}

export async function hasOutboxEntries(database, childId) {
  return (await database.getRow('SELECT 1 FROM outbox WHERE child_id = ?', [childId])) !== null;
}

/** Counts a failure for `ids`, or for every entry if null. `errorCode` is set from `maxCount` on. */
export async function incrementFailureCounts(transaction, ids, { errorCode, maxCount }) {
  const entries = await transaction.getRows(
    `UPDATE outbox
     SET failure_count = failure_count + 1, error_code = iif(failure_count + 1 >= ?, ?, NULL)
     WHERE NOT is_rejected AND ${IS_SENDABLE} AND (? OR id ${IN_LIST})
     RETURNING id, error_code AS errorCode`,
    [maxCount, errorCode, Number(ids === null), JSON.stringify(ids ?? [])],
  );
  transaction.markChanged('outbox', listIds(entries.filter((entry) => entry.errorCode)));
}

export async function clearOutboxErrors(transaction) {
  const entries = await transaction.getRows(
    `UPDATE outbox SET failure_count = 0, error_code = NULL, is_rejected = 0
     WHERE error_code IS NOT NULL RETURNING id`,
  );
  transaction.markChanged('outbox', listIds(entries));
}
