import { normalizeCode } from '@minnebo/domain/crockfordCode.js';
import { MAX_NAME_LENGTH } from '@minnebo/domain/records/fields.js';
import { normalizeLine } from '@minnebo/domain/text.js';
import { validateRequiredText, validateTextLength } from '@minnebo/domain/validation.js';
import { findAccount, findAccountByEmail } from '../../repositories/account/accounts.js';
import { findMembershipByCode } from '../../repositories/memberships.js';
import { updateProfile } from '../account/accounts.js';
import { requestCode } from '../account/signIn.js';
import { setDigestFrequency } from '../digests/subscriptions.js';
import { joinChild } from '../family/invites.js';

/** Returns undefined for a null `accountId`. */
export function findSignedInAccount({ database }, accountId) {
  return findAccount(database, accountId);
}

/** `language` is that of a new account. A browser's language must not replace the one in the app. */
export function requestBrowserCode(context, { email, language }) {
  const accountLanguage = findAccountByEmail(context.database, email)?.language;
  return requestCode(context, { email, language: accountLanguage ?? language });
}

/** Returns null unless the account has joined with `inviteCode` and is still a member. */
export function findJoinedChildId({ database }, accountId, inviteCode) {
  const membership = findMembershipByCode(database, normalizeCode(inviteCode));
  const isJoined = membership?.accountId === accountId && membership.status === 'active';
  return isJoined ? membership.childId : null;
}

/** Returns the child's ID. An invalid name leaves the invite unused. */
export async function joinInBrowser(context, accountId, { inviteCode, frequency, ...form }) {
  const displayName = normalizeLine(form.displayName);
  validateRequiredText('displayName', displayName);
  validateTextLength('displayName', displayName, MAX_NAME_LENGTH);
  const { childId } = await joinChild(context, accountId, normalizeCode(inviteCode));
  await updateProfile(context, accountId, { displayName });
  await setDigestFrequency(context, accountId, { childId, frequency });
  return childId;
}
