import { deleteSignInStatesBefore } from '../repositories/account/signInStates.js';
import { deleteExpiredTokens } from '../repositories/account/tokens.js';
import { deleteExpiredAttempts } from '../repositories/attempts.js';
import { deleteUnreferencedMediaRows } from '../repositories/media/mediaRows.js';
import { deleteInvitesExpiredBefore } from '../repositories/memberships.js';
import { deleteReportsBefore } from '../repositories/reports.js';
import { SCOPES } from '../repositories/sync/partitions.js';
import { createPeriodicJob } from '../utils/periodicJob.js';
import { DAY_MS, HOUR_MS } from '../utils/time.js';
import { REPORT_RETENTION_MS } from './reports/reports.js';
import { deleteExpiredChanges, purgeExpiredRecords } from './sync/expiry.js';

const CLEANUP_INTERVAL_MS = 6 * HOUR_MS;
const UPLOAD_RETENTION_MS = 7 * DAY_MS;
const UNUSED_CODE_RETENTION_MS = 30 * DAY_MS;

export function createCleanupJob(context) {
  return createPeriodicJob({
    name: 'cleanup',
    intervalMs: CLEANUP_INTERVAL_MS,
    log: context.log,
    async runTask(signal) {
      await purgeExpiredRecords(context, signal);
      await deleteExpiredChanges(context, signal);
      await deleteExpiredRows(context);
      context.log.info('cleanup completed');
    },
  });
}

function deleteExpiredRows({ database, getNowMs }) {
  const nowMs = getNowMs();
  return database.runTransaction(() => {
    deleteExpiredAttempts(database, nowMs);
    deleteExpiredTokens(database, nowMs);
    deleteSignInStatesBefore(database, nowMs - UNUSED_CODE_RETENTION_MS);
    deleteInvitesExpiredBefore(database, nowMs - UNUSED_CODE_RETENTION_MS);
    deleteReportsBefore(database, nowMs - REPORT_RETENTION_MS);
    for (const scope of SCOPES) {
      deleteUnreferencedMediaRows(database, scope, nowMs - UPLOAD_RETENTION_MS);
    }
  });
}
