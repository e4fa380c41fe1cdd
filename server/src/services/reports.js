import { insertReport } from '../repositories/reports.js';
import { formatTimestamp } from '../utils/time.js';

/** `accountId` is null for a report without a token. */
export function submitReport({ database, getNowMs }, accountId, report) {
  return database.runTransaction(() =>
    insertReport(database, { ...report, accountId, receivedAt: getNowMs() }),
  );
}

/** Returns one line of JSON, in which a reporter's escape sequences cannot control the terminal. */
export function formatReport(report) {
  return JSON.stringify({ ...report, receivedAt: formatTimestamp(report.receivedAt) });
}
