import { incrementFailureCounts, outboxTable } from '../../database/sync/outbox.js';

export const MAX_FAILURE_COUNT = 5;

// This many failed records suggest a common cause, such as a full disk, so the sync run stops.
const MAX_FAILED_RECORD_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

// These end a sync run without increasing `failureCount` or starting the retry timer.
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

/** Doubles with `failureCount`. `jitter`, from 0 to 1, selects 50% to 100% of that delay. */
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

export function rejectOutboxEntry({ database }, outboxEntry, errorCode) {
  return outboxTable.upsertRows(database, [{ ...outboxEntry, errorCode, isRejected: true }]);
}
