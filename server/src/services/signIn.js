import { randomInt } from 'node:crypto';
import { AppError } from '@minnebo/domain/errors.js';
import { SIGN_IN_CODE_LENGTH } from '@minnebo/domain/requestSchemas.js';
import { buildSignInMessage } from '../mail/signInMessage.js';
import { findAccountByEmail } from '../repositories/accounts.js';
import { deleteAttempt } from '../repositories/attempts.js';
import {
  deleteSignInState,
  findSignInState,
  saveSignInState,
} from '../repositories/signInStates.js';
import { createSignature, isValidSignature } from '../utils/signatures.js';
import { MINUTE_MS } from '../utils/time.js';
import { createSession, DEFAULT_LANGUAGE } from './accounts.js';
import { assertBelowHourlyLimit, recordAttempt } from './hourlyLimits.js';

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
export async function requestCode(context, { email, language = null }) {
  const { database, signingSecret, getNowMs } = context;
  const attemptId = await database.runTransaction(() => {
    assertUnlocked(context, getState(context, email));
    assertBelowHourlyLimit(context, CODE_LIMIT, email);
    return recordAttempt(context, CODE_LIMIT, email);
  });

  const code = generateCode();
  try {
    await sendCode(context, { email, language }, code);
  } catch (error) {
    await database.runTransaction(() => deleteAttempt(database, attemptId));
    throw error;
  }

  await database.runTransaction(() =>
    updateState(context, getState(context, email), {
      language,
      codeHash: createSignature(signingSecret, listSignedValues(email, code)),
      codeExpiresAt: getNowMs() + CODE_LIFETIME_MS,
    }),
  );
}

/** `device` is the `{ kind, name }` of the new token. */
export async function verifyCode(context, { email, code, device }) {
  const { database } = context;
  const session = await database.runTransaction(() => {
    const state = getState(context, email);
    assertUnlocked(context, state);
    if (!isCurrentCode(context, state, code)) {
      // Throwing here would roll back the failure count.
      recordFailure(context, state);
      return null;
    }
    deleteSignInState(database, email);
    return createSession(context, { email, language: state.language, device });
  });
  if (!session) throw new AppError('invalid_code', 'code is wrong, expired or already used');
  return session;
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

function sendCode({ database, mailer }, { email, language }, code) {
  const accountLanguage = findAccountByEmail(database, email)?.language ?? DEFAULT_LANGUAGE;
  const message = buildSignInMessage({ language: language ?? accountLanguage, code });
  return mailer.sendMessage(email, message);
}

function updateState({ database, getNowMs }, state, fields) {
  saveSignInState(database, { ...state, ...fields, updatedAt: getNowMs() });
}

// A code is stored as an HMAC, because a plain hash of 8 digits is reversed by trying them all.
function listSignedValues(email, code) {
  return ['sign-in code', email, code];
}

function isCurrentCode({ signingSecret, getNowMs }, state, code) {
  if (state.codeExpiresAt <= getNowMs()) return false;
  return isValidSignature(signingSecret, listSignedValues(state.email, code), state.codeHash);
}

function recordFailure(context, state) {
  const failureCount = state.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) {
    updateState(context, state, { failureCount });
  } else {
    const lockedUntil = context.getNowMs() + LOCK_DURATION_MS;
    updateState(context, state, { ...INITIAL_STATE, lockedUntil });
  }
}
