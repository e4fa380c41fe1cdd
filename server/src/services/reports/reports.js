import { AppError } from '@minnebo/domain/errors.js';
import { findChild } from '../../repositories/children.js';
import {
  findReport,
  findReportedMemory,
  insertReport,
  summarizeReportsOfAccount,
} from '../../repositories/reports.js';
import { DAY_MS } from '../../utils/time.js';

export const REPORT_RETENTION_MS = 90 * DAY_MS;

const MAX_REPORT_COUNT_PER_ACCOUNT = 100;
const MAX_ANONYMOUS_REPORT_COUNT = 200;

/** `accountId` is null for a report without a token. A repeated `id` changes nothing. */
export function submitReport(context, accountId, report) {
  const { database, getNowMs } = context;
  return database.runTransaction(() => {
    if (findReport(database, report.id) || isContentDeleted(database, report)) return;
    assertBelowReportLimit(context, accountId);
    insertReport(database, { ...report, accountId, receivedAt: getNowMs() });
  });
}

/** A report that was queued offline must not bring deleted content back to the server. */
function isContentDeleted(database, { memoryId, content }) {
  const memory = findReportedMemory(database, memoryId);
  const child = findChild(database, memory?.childId ?? content.childId);
  return Boolean(memory?.isPurged || child?.deletedAt) || (!memory && child?.ownerId === null);
}

function assertBelowReportLimit({ database, getNowMs }, accountId) {
  const maxCount = accountId ? MAX_REPORT_COUNT_PER_ACCOUNT : MAX_ANONYMOUS_REPORT_COUNT;
  const { reportCount, oldestReceivedAt } = summarizeReportsOfAccount(database, accountId);
  if (reportCount < maxCount) return;
  throw new AppError('report_limit_exceeded', `stored report count reached ${maxCount}`, {
    retryAfterMs: Math.max(0, oldestReceivedAt + REPORT_RETENTION_MS - getNowMs()),
  });
}
