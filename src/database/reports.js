import { defineTable } from './common/table.js';

export const reportTable = defineTable({
  name: 'reports',
  fields: ['id', 'memoryId', 'commentId', 'reason', 'note', 'sentAt', 'content'],
  jsonFields: ['content'],
});

export function selectUnsentReports(database) {
  return reportTable.selectRows(database, 'WHERE sent_at IS NULL ORDER BY rowid');
}

/** Returns null if the memory, or its comment, was never reported from this device. */
export async function selectLatestReport(database, memoryId, commentId) {
  const clauses = 'WHERE memory_id = ? AND comment_id IS ? ORDER BY rowid DESC LIMIT 1';
  const [report = null] = await reportTable.selectRows(database, clauses, [memoryId, commentId]);
  return report;
}

export async function markReportSent(transaction, id, sentAt) {
  const sql = 'UPDATE reports SET sent_at = ?, content = NULL WHERE id = ?';
  await transaction.runStatement(sql, [sentAt, id]);
  transaction.markChanged('reports', [id]);
}
