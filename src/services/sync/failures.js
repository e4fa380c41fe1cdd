import { incrementFailureCounts, outboxTable } from '../../database/sync/outbox.js';

export const MAX_FAILURE_COUNT = 5;

// So many failed records have a common cause, such as a full server, so the run tries no more.
const MAX_FAILED_RECORD_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

// These end a run without counting as a failure. The next run has another trigger than a timer.
const INTERRUPTION_CODES = ['offline', 'unauthenticated', 'cancelled', 'server_not_configured'];

// The server refused the request itself, so repeating it would give the same answer.
const REJECTION_CODES = [
  'invalid_request',
  'forbidden',
  'access_removed',
  'not_found',
  'child_id_conflict',
  'payload_too_large',
  'quota_exceeded',
  'unsupported_media_type',
];

export function isInterruption(error) {
  return INTERRUPTION_CODES.includes(error.code);
}

export function isRejection(error) {
  return REJECTION_CODES.includes(error.code);
}

export function hasTooManyFailures(errorsByRecordId) {
  return errorsByRecordId.size >= MAX_FAILED_RECORD_COUNT;
}

/** Doubles with each failure. `jitter` is 0 to 1, and selects from the upper half of that delay. */
export function calculateRetryDelay(failureCount, jitter) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}

/** `recordIds` is null for a failure that delays every queued record. */
export function recordFailure({ database }, recordIds, errorCode) {
  return database.runTransaction((transaction) =>
    incrementFailureCounts(transaction, recordIds, { errorCode, maxCount: MAX_FAILURE_COUNT }),
  );
}

export function rejectEntry({ database }, entry, errorCode) {
  return outboxTable.upsertRows(database, [{ ...entry, errorCode, isRejected: true }]);
}
