import { randomInt } from 'node:crypto';
import { AppError } from '@minnebo/domain/errors.js';
import { SIGN_IN_CODE_LENGTH } from '@minnebo/domain/requestSchemas.js';
import {
  deleteSignInState,
  findSignInState,
  saveSignInState,
} from '../../repositories/account/signInStates.js';
import { deleteAttempt } from '../../repositories/attempts.js';
import { createSignature, isValidSignature } from '../../utils/signatures.js';
import { MINUTE_MS } from '../../utils/time.js';
import { assertBelowHourlyLimit, recordAttempt } from '../hourlyLimits.js';

// An address has one code at a time, which works only for the `purpose` that it was sent for.

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const MAX_FAILURE_COUNT = 5;
const CODE_LIMIT = { name: 'sign-in code count', maxCount: 10 };
const INITIAL_STATE = {
  language: null,
  codeHash: null,
  codeExpiresAt: 0,
  failureCount: 0,
  lockedUntil: 0,
};

/** A code that could not be sent neither replaces the previous one nor counts toward the limit. */
export async function sendEmailCode(context, { email, purpose, language = null, buildMessage }) {
  const { database, mailer, signingSecret, getNowMs } = context;
  const attemptId = await database.runTransaction(() => {
    assertUnlocked(context, getState(context, email));
    assertBelowHourlyLimit(context, CODE_LIMIT, email);
    return recordAttempt(context, CODE_LIMIT, email);
  });

  const code = generateCode();
  try {
    await mailer.sendMessage(email, buildMessage(code));
  } catch (error) {
    await database.runTransaction(() => deleteAttempt(database, attemptId));
    throw error;
  }

  await database.runTransaction(() =>
    updateState(context, getState(context, email), {
      language,
      // An HMAC, because a plain hash of 8 digits is reversed by trying them all.
      codeHash: createSignature(signingSecret, [purpose, email, code]),
      codeExpiresAt: getNowMs() + CODE_LIFETIME_MS,
    }),
  );
}

/** Consumes a valid `code`, and returns the result of `task(state)` from the same transaction. */
export async function redeemEmailCode(context, { email, purpose, code }, task) {
  const { result, error } = await context.database.runTransaction(() => {
    const error = checkEmailCode(context, { email, purpose, code });
    if (error) return { error };
    const state = getState(context, email);
    deleteSignInState(context.database, email);
    return { result: task(state) };
  });
  if (error) throw error;
  return result;
}

/**
 * Returns the error for a wrong `code`, or null, and leaves a valid one usable. It runs in the
 * caller's transaction, in which throwing that error would roll back `failureCount`.
 */
export function checkEmailCode(context, { email, purpose, code }) {
  const state = getState(context, email);
  assertUnlocked(context, state);
  if (isCurrentCode(context, state, { purpose, code })) return null;

  const message = 'code is wrong, expired or already used';
  const failureCount = state.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) {
    updateState(context, state, { failureCount });
    return new AppError('invalid_code', message);
  }
  const lockedUntil = context.getNowMs() + LOCK_DURATION_MS;
  updateState(context, state, { ...INITIAL_STATE, lockedUntil });
  return new AppError('invalid_code', message, {
    reason: 'locked',
    retryAfterMs: LOCK_DURATION_MS,
  });
}

function assertUnlocked({ getNowMs }, { lockedUntil }) {
  const retryAfterMs = lockedUntil - getNowMs();
  if (retryAfterMs <= 0) return;
  throw new AppError('email_locked', `email is locked after ${MAX_FAILURE_COUNT} wrong codes`, {
    retryAfterMs,
  });
}

function getState({ database }, email) {
  return findSignInState(database, email) ?? { ...INITIAL_STATE, email };
}

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function updateState({ database, getNowMs }, state, fields) {
  saveSignInState(database, { ...state, ...fields, updatedAt: getNowMs() });
}

function isCurrentCode({ signingSecret, getNowMs }, state, { purpose, code }) {
  if (state.codeExpiresAt <= getNowMs()) return false;
  return isValidSignature(signingSecret, [purpose, state.email, code], state.codeHash);
}
