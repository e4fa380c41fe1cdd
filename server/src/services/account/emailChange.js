import { AppError } from '@minnebo/domain/errors.js';
import { z } from 'zod';
import { buildCodeMessage } from '../../mail/codeMessage.js';
import {
  findAccount,
  findAccountByEmail,
  getAccountByEmail,
  updateAccountEmail,
} from '../../repositories/account/accounts.js';
import { deleteSignInState } from '../../repositories/account/signInStates.js';
import { canonicalEmailSchema } from '../../utils/emailAddresses.js';
import { parseInput } from '../../utils/parseInput.js';
import { authorizePrivateScope } from '../access.js';
import { getProfile } from './accounts.js';
import { checkEmailCode, sendEmailCode } from './emailCodes.js';

const operatorChangeSchema = z.object({
  email: canonicalEmailSchema,
  newEmail: canonicalEmailSchema,
});

/** Sends a code to each address. Only the verification reveals that `newEmail` has an account. */
export async function requestEmailChange(context, accountId, newEmail) {
  const { database } = context;
  authorizePrivateScope(database, accountId);
  if (hasEmail(database, accountId, newEmail)) {
    throw new AppError('invalid_request', "email is already the account's", {
      reason: 'sameEmail',
    });
  }
  const { email: currentEmail, language } = findAccount(database, accountId);
  const purpose = getPurpose(accountId, newEmail);
  const buildMessage = (code) => buildCodeMessage('emailChange', { language, code, newEmail });
  await Promise.all(
    [currentEmail, newEmail].map((email) =>
      sendEmailCode(context, { email, purpose, buildMessage }),
    ),
  );
}

/** Returns the profile. Repeating a change succeeds, since its response can have been lost. */
export async function verifyEmailChange(context, accountId, { email, currentCode, newCode }) {
  const { database } = context;
  const { profile, error } = await database.runTransaction(() => {
    authorizePrivateScope(database, accountId);
    const account = getProfile(database, accountId);
    if (hasEmail(database, accountId, email)) return { profile: account };

    const purpose = getPurpose(accountId, email);
    const error =
      checkCodeField(context, 'currentCode', {
        email: account.email,
        purpose,
        code: currentCode,
      }) ?? checkCodeField(context, 'newCode', { email, purpose, code: newCode });
    if (error) return { error };
    assertEmailUnused(database, email);
    replaceEmail(database, account, email);
    return { profile: getProfile(database, accountId) };
  });
  if (error) throw error;
  return profile;
}

export function changeEmailAsOperator(database, change) {
  const { email, newEmail } = parseInput(operatorChangeSchema, change);
  const account = getAccountByEmail(database, email);
  assertEmailUnused(database, newEmail);
  return database.runTransaction(() => replaceEmail(database, account, newEmail));
}

function getPurpose(accountId, newEmail) {
  return `email change of ${accountId} to ${newEmail}`;
}

function checkCodeField(context, field, attempt) {
  const error = checkEmailCode(context, attempt);
  return error && new AppError(error.code, error.message, { ...error.details, field });
}

function hasEmail(database, accountId, email) {
  return findAccountByEmail(database, email)?.id === accountId;
}

function assertEmailUnused(database, email) {
  if (!findAccountByEmail(database, email)) return;
  throw new AppError('email_in_use', `email ${email} already has an account`);
}

function replaceEmail(database, account, newEmail) {
  updateAccountEmail(database, account.id, newEmail);
  deleteSignInState(database, account.email);
  deleteSignInState(database, newEmail);
}
