import { AppError } from '@minnebo/domain/errors.js';
import { insertAttempt, listAttemptExpiries } from '../repositories/attempts.js';
import { createSignature } from '../utils/signatures.js';
import { HOUR_MS } from '../utils/time.js';

// Sliding-window limits that survive a restart. A limit is `{ name, maxCount }`.

export function assertBelowHourlyLimit(context, limit, subject) {
  const nowMs = context.getNowMs();
  const subjectHash = hashSubject(context, limit, subject);
  const expiries = listAttemptExpiries(context.database, subjectHash, nowMs);
  if (expiries.length < limit.maxCount) return;
  throw new AppError('rate_limited', `${limit.name} reached ${limit.maxCount} per hour`, {
    retryAfterMs: expiries[0] - nowMs,
  });
}

/** Runs inside the caller's transaction, and returns the attempt's ID. */
export function recordAttempt(context, limit, subject) {
  const subjectHash = hashSubject(context, limit, subject);
  return insertAttempt(context.database, subjectHash, context.getNowMs() + HOUR_MS);
}

// The hash keeps the email of a deleted account out of the database.
function hashSubject({ signingSecret }, limit, subject) {
  return createSignature(signingSecret, [limit.name, subject]);
}
