/** A repeated `id` changes nothing. */
export function insertReport(database, report) {
  const sql = `
    INSERT INTO reports (id, account_id, memory_id, reason, received_at, note, content)
    VALUES (:id, :accountId, :memoryId, :reason, :receivedAt, :note, :content)
    ON CONFLICT DO NOTHING`;
  database.getStatement(sql).run({ ...report, content: JSON.stringify(report.content) });
}

/** Reads each report in its own query, so a slow consumer holds no lock that blocks the server. */
export function* iterateReports(database) {
  const idSql = 'SELECT id FROM reports ORDER BY received_at, rowid';
  const reportSql = `
    SELECT reports.id, received_at AS receivedAt, email, memory_id AS memoryId, reason, note, content
    FROM reports LEFT JOIN accounts ON accounts.id = account_id WHERE reports.id = ?`;
  for (const id of database.getStatement(idSql).pluck().all()) {
    const row = database.getStatement(reportSql).get(id);
    if (row) yield { ...row, content: JSON.parse(row.content) };
  }
}

export function deleteReportsOfAccount(database, accountId) {
  database.getStatement('DELETE FROM reports WHERE account_id = ?').run(accountId);
}
