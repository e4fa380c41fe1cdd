import { AppError } from '@minnebo/domain/errors.js';
import { MAX_NAME_LENGTH } from '@minnebo/domain/records/fields.js';
import { emailSchema, SIGN_IN_CODE_LENGTH } from '@minnebo/domain/requestSchemas.js';
import { normalizeLine } from '@minnebo/domain/text.js';
import { validateRequiredText, validateTextLength } from '@minnebo/domain/validation.js';
import { isEqual } from 'es-toolkit/predicate';
import { logUnexpectedError } from '../../utils/errors.js';
import { sendApiRequest } from '../common/api.js';
import { runInTransaction } from '../common/journal.js';
import { endSession, getAccount, startSession } from '../common/session.js';
import { getLanguage, getSetting, updateSettings } from '../settings.js';
import { pauseSync, resumeSync } from '../sync/index.js';
import { releasePreviousAccount } from '../sync/recovery/journalAccount.js';
import { requestMissingLetterKeys } from '../sync/secrets.js';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Returns the address in the form that the code was sent to. */
export async function requestSignInCode(context, typedEmail) {
  const email = parseEmail(typedEmail);
  const body = { email, language: await getLanguage(context) };
  await requestEmailCode(context, { path: '/auth/request', body, isPublic: true });
  return email;
}

/** Posts a `request` that makes the server send email. */
export async function requestEmailCode(context, request) {
  try {
    await sendApiRequest(context, { method: 'POST', ...request });
  } catch (error) {
    if (error.code !== 'service_unavailable') throw error;
    throw new AppError('mail_unavailable', error.message);
  }
}

export function isCompleteSignInCode(typedCode) {
  return extractDigits(typedCode).length === SIGN_IN_CODE_LENGTH;
}

/**
 * Signs in, and returns the account with `isPreviousAccountDeleted`. Sync resumes only for the
 * account that owns the journal.
 */
export async function verifySignInCode(context, { email, code }) {
  const { token, account, isPreviousAccountDeleted } = await sendApiRequest(context, {
    method: 'POST',
    path: '/auth/verify',
    body: {
      email: parseEmail(email),
      code: parseEmailCode('code', code),
      deviceName: context.deviceInfo.modelName,
      previousAccountId: await getSetting(context, 'journalAccountId'),
    },
    isPublic: true,
  });
  await pauseSync(context);
  await runInTransaction(context, async (transactionContext) => {
    await requestMissingLetterKeys(transactionContext);
    await releasePreviousAccount(transactionContext, {
      accountId: account.id,
      isPreviousAccountDeleted,
    });
  });

  const lastAccountId = (await getSetting(context, 'lastAccountId')) ?? account.id;
  await startSession(context, token, {
    account,
    lastAccountId: account.id,
    accountLanguage: await getLanguage(context),
    ...(lastAccountId !== account.id && { entitlement: null }),
  });
  if (account.id === (await getSetting(context, 'journalAccountId'))) await resumeSync(context);
  return { ...account, isPreviousAccountDeleted };
}

/** Keeps the journal and its outbox. */
export async function signOut(context) {
  await pauseSync(context);
  const request = { method: 'DELETE', path: '/auth/token', timeoutMs: SIGN_OUT_TIMEOUT_MS };
  // Signing out works offline too. The token is then deleted here without being revoked.
  await sendApiRequest(context, request).catch((error) => logUnexpectedError(context, error));
  await endSession(context);
}

export function parseDisplayName(typedName) {
  const displayName = normalizeLine(typedName);
  validateRequiredText('displayName', displayName);
  validateTextLength('displayName', displayName, MAX_NAME_LENGTH);
  return displayName;
}

/** Returns the updated account. */
export async function updateDisplayName(context, typedName) {
  const account = await patchAccount(context, { displayName: parseDisplayName(typedName) });
  await storeAccount(context, account);
  return account;
}

/** Fetches an address or a name that another device or the operator has changed. */
export async function refreshAccount(context) {
  if (!(await getAccount(context))) return;
  await storeAccount(context, await sendApiRequest(context, { path: '/account' }));
}

/** Skips an unchanged `account`, because each write triggers `refreshAccount`. */
export function storeAccount(context, account) {
  return runInTransaction(context, async (transactionContext) => {
    const storedAccount = await getAccount(transactionContext);
    // A sign-out during the request has cleared or replaced storedAccount.
    if (storedAccount?.id !== account.id) return;
    if (!isEqual(account, storedAccount)) await updateSettings(transactionContext, { account });
  });
}

/** Tells the server which language to write emails in, if it has changed. */
export async function sendChangedLanguage(context) {
  const language = await getLanguage(context);
  const isCurrent = language === (await getSetting(context, 'accountLanguage'));
  if (isCurrent || !(await getAccount(context))) return;
  await patchAccount(context, { language });
  await updateSettings(context, { accountLanguage: language });
}

function patchAccount(context, body) {
  return sendApiRequest(context, { method: 'PATCH', path: '/account', body });
}

export function parseEmail(typedEmail) {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new AppError('email_invalid', 'email is not an address', { field: 'email' });
  return email;
}

/** An incomplete code is not sent, because it would count toward the five tries. */
export function parseEmailCode(field, typedCode) {
  if (isCompleteSignInCode(typedCode)) return extractDigits(typedCode);
  throw new AppError('code_incomplete', `${field} does not have ${SIGN_IN_CODE_LENGTH} digits`, {
    field,
    length: SIGN_IN_CODE_LENGTH,
  });
}

/** A pasted code can carry spaces, hyphens or the words around it. */
function extractDigits(typedCode) {
  return typedCode.replace(/\D/g, '');
}
