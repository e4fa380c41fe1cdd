import { listIds } from '../utils/collections.js';

/** Queues `rows` for the next push. `version` tells an acknowledgement that the row changed again. */
export async function enqueueChanges(transaction, type, rows) {
  const entries = rows.map((row) => ({
    id: row.id,
    childId: type === 'child' ? row.id : row.childId,
  }));
  await transaction.runStatement(
    `INSERT INTO outbox (id, type, child_id)
     SELECT value ->> 'id', ?, value ->> 'childId' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET version = version + 1, failure_count = 0, error_code = NULL`,
    [type, JSON.stringify(entries)],
  );
  transaction.markChanged('outbox', listIds(rows));
}
