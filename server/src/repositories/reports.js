import { SCOPES } from './sync/partitions.js';

/** Returns `{ reportCount, oldestReceivedAt }`. A null `accountId` selects anonymous reports. */
export function summarizeReportsOfAccount(database, accountId) {
  const sql = `
    SELECT count(*) AS reportCount, min(received_at) AS oldestReceivedAt
    FROM reports WHERE account_id IS ?`;
  return database.getStatement(sql).get(accountId);
}

export function insertReport(database, report) {
  const sql = `
    INSERT INTO reports (id, account_id, memory_id, reason, received_at, note, content)
    VALUES (:id, :accountId, :memoryId, :reason, :receivedAt, :note, :content)`;
  database.getStatement(sql).run({ ...report, content: JSON.stringify(report.content) });
}

/** `email` is the reporter's, or null for an anonymous report. */
export function findReport(database, id) {
  const sql = `
    SELECT reports.id, received_at AS receivedAt, email, memory_id AS memoryId, reason, note, content
    FROM reports LEFT JOIN accounts ON accounts.id = account_id WHERE reports.id = ?`;
  const row = database.getStatement(sql).get(id);
  return row && { ...row, content: JSON.parse(row.content) };
}

/** Reads each report in its own query, so a slow consumer holds no lock that blocks the server. */
export function* iterateReports(database) {
  const sql = 'SELECT id FROM reports ORDER BY received_at, rowid';
  for (const id of database.getStatement(sql).pluck().all()) {
    const report = findReport(database, id);
    if (report) yield report;
  }
}

/** Searches both scopes. `isPurged` means that only tombstones remain. */
export function findReportedMemory(database, memoryId) {
  const sql = `
    SELECT author_id AS authorId, data ->> 'childId' AS childId, data IS NULL AS isPurged FROM (
      SELECT author_id, data FROM shared_records WHERE id = :memoryId
      UNION ALL
      SELECT author_id, data FROM private_records WHERE id = :memoryId
    ) ORDER BY isPurged LIMIT 1`;
  return database.getStatement(sql).get({ memoryId });
}

export function deleteReportsOfChild(database, childId) {
  const sql = `
    DELETE FROM reports WHERE :childId IN (
      SELECT partition_id FROM shared_records WHERE id = memory_id
      UNION ALL
      SELECT data ->> 'childId' FROM private_records WHERE id = memory_id
    )`;
  database.getStatement(sql).run({ childId });
}

export function deleteReport(database, id) {
  database.getStatement('DELETE FROM reports WHERE id = ?').run(id);
}

export function deleteReportsOfAccount(database, accountId) {
  database.getStatement('DELETE FROM reports WHERE account_id = ?').run(accountId);
}

/** A report outlives its comment, whose tombstone still names the author. */
export function deleteReportsOfCommentAuthor(database, authorId) {
  const sql = `
    DELETE FROM reports WHERE :authorId IN (
      SELECT author_id FROM shared_records WHERE id = content ->> 'commentId'
      UNION ALL
      SELECT author_id FROM private_records WHERE id = content ->> 'commentId'
    )`;
  database.getStatement(sql).run({ authorId });
}

export function deleteReportsBefore(database, cutoffMs) {
  database.getStatement('DELETE FROM reports WHERE received_at <= ?').run(cutoffMs);
}

/**
 * Makes every commit that removes a memory from the server, alone or with its child or account,
 * delete its reports. The triggers are temporary because no other kind can span both files.
 */
export function createReportDeletionTriggers(database) {
  const { connection, runBeforeCommit } = database;
  // The check is deferred because a moving memory is briefly in neither scope.
  connection.function('schedule_report_check', (memoryId) =>
    runBeforeCommit(`reports ${memoryId}`, () => deleteReportsIfOrphaned(database, memoryId)),
  );
  const triggerBody = `BEGIN
    SELECT schedule_report_check(memory_id) FROM reports WHERE memory_id = OLD.id;
  END`;
  for (const scope of SCOPES) {
    connection.exec(`
      CREATE TEMP TRIGGER ${scope}_reported_record_deleted
      AFTER DELETE ON ${scope}_records ${triggerBody};
      CREATE TEMP TRIGGER ${scope}_reported_record_cleared
      AFTER UPDATE OF data ON ${scope}_records WHEN NEW.data IS NULL ${triggerBody};
    `);
  }
}

function deleteReportsIfOrphaned(database, memoryId) {
  const memory = findReportedMemory(database, memoryId);
  if (memory && !memory.isPurged) return;
  database.getStatement('DELETE FROM reports WHERE memory_id = ?').run(memoryId);
}
