import { v7 as createUuid } from 'uuid';
import {
  deleteAccount,
  findAccount,
  findAccountByEmail,
  insertAccount,
  updateAccount,
} from '../../repositories/account/accounts.js';
import { deleteSignInState } from '../../repositories/account/signInStates.js';
import { listChildrenOfAccount } from '../../repositories/children.js';
import {
  deleteReportsOfAccount,
  deleteReportsOfCommentAuthor,
} from '../../repositories/reports.js';
import { deleteAppliedChanges } from '../../repositories/sync/appliedChanges.js';
import {
  deletePartition,
  getPrivatePartition,
  insertPartition,
} from '../../repositories/sync/partitions.js';
import { authorizePrivateScope } from '../access.js';
import { purgeChild } from '../children.js';
import { runRecordTransaction } from '../sync/recordTransaction.js';
import { purgeAttachmentsOfAuthor } from '../sync/recordWrites.js';
import { createToken } from './tokens.js';

export const DEFAULT_LANGUAGE = 'en';

/** Returns `{ token, account }`, and creates a missing account. Runs in the caller's transaction. */
export function createSession(context, { email, language, device }) {
  const { database, getNowMs } = context;
  const existingAccount = findAccountByEmail(database, email);
  const id = existingAccount?.id ?? createUuid();
  if (!existingAccount) {
    insertAccount(database, { id, email, language: DEFAULT_LANGUAGE, createdAt: getNowMs() });
    insertPartition(database, getPrivatePartition(id));
  }
  updateAccount(database, id, { language });
  return { token: createToken(context, id, device), account: getProfile(database, id) };
}

export function updateProfile({ database }, accountId, fields) {
  return database.runTransaction(() => {
    authorizePrivateScope(database, accountId);
    updateAccount(database, accountId, fields);
    return getProfile(database, accountId);
  });
}

/** Memories that the account contributed to other owners' children stay with those owners. */
export function deleteAccountData(context, accountId) {
  const { database } = context;
  return runRecordTransaction(context, (transaction) => {
    const { partition } = authorizePrivateScope(database, accountId);
    for (const child of listChildrenOfAccount(database, accountId)) {
      if (child.ownerId === accountId) purgeChild(context, child.id, accountId);
    }
    deletePartition(database, partition);
    purgeAttachmentsOfAuthor(transaction, accountId);
    deleteReportsOfCommentAuthor(database, accountId);
    deleteAppliedChanges(database, accountId);
    deleteReportsOfAccount(database, accountId);
    deleteSignInState(database, findAccount(database, accountId).email);
    deleteAccount(database, accountId);
  });
}

export function isAccountDeleted({ database }, accountId) {
  return !findAccount(database, accountId);
}

export function getProfile(database, accountId) {
  const { id, email, displayName } = findAccount(database, accountId);
  return { id, email, displayName };
}
