import { AppError } from '@minnebo/domain/errors.js';
import { assertAllowed } from '@minnebo/domain/permissions.js';
import { emailSchema } from '@minnebo/domain/requestSchemas.js';
import { normalizeSearchText } from '@minnebo/domain/text.js';
import { v7 as createUuid } from 'uuid';
import { getAccountByEmail } from '../../repositories/account/accounts.js';
import { findChild, markChildShared, setChildOwner } from '../../repositories/children.js';
import { findMembership, saveActiveMembership } from '../../repositories/memberships.js';
import {
  getPartitionBytes,
  getSharedPartition,
  getUsedBytes,
} from '../../repositories/sync/partitions.js';
import { parseInput } from '../../utils/parseInput.js';
import { authorizeAction } from '../access.js';
import { listOwnedChildren } from '../children.js';
import { assertBelowChildLimit } from '../sync/bounds.js';

// A transfer changes the primary owner. The former one stays an owner, and no record moves.

export function transferChild(context, accountId, { childId, membershipId }) {
  const { database } = context;
  return database.runTransaction(() => {
    const access = authorizeAction(database, accountId, childId, 'member.manage');
    const membership = findMembership(database, membershipId);
    if (membership?.childId !== childId || membership.status !== 'active') {
      throw new AppError('not_found', `child ${childId} has no active membership ${membershipId}`);
    }
    // A retry after a lost response comes from an owner who is no longer the primary one.
    if (membership.isPrimary) return;
    assertAllowed('child.transfer', access);
    if (membership.role !== 'owner') {
      throw new AppError('forbidden', `membership ${membershipId} has role ${membership.role}`);
    }
    assertCapacityForChild(context, membership.accountId, childId);
    setChildOwner(database, childId, membership.accountId);
  });
}

/**
 * For the operator. `child` is the name or ID of a child whose primary owner has `email`. The account
 * of `newEmail` need not be a member. Returns the child's `{ id, name }`.
 */
export async function transferChildByEmail(context, { email, child: nameOrId, newEmail }) {
  const { database, getNowMs } = context;
  const child = getOwnedChild(context, getAccountId(database, email), nameOrId);
  const accountId = getAccountId(database, newEmail);
  const { isShared, ownerId } = findChild(database, child.id);
  if (accountId === ownerId) return child;
  assertCapacityForChild(context, accountId, child.id);
  await database.runTransaction(() => {
    const membership = { childId: child.id, accountId, role: 'owner' };
    saveActiveMembership(database, { ...membership, id: createUuid(), createdAt: getNowMs() });
    setChildOwner(database, child.id, accountId);
    if (!isShared) markChildShared(database, child.id, 'shared');
  });
  return child;
}

function assertCapacityForChild({ database, config }, accountId, childId) {
  assertBelowChildLimit(database, accountId);
  const childBytes = getPartitionBytes(database, getSharedPartition(childId));
  if (getUsedBytes(database, accountId) + childBytes <= config.storageQuotaBytes) return;
  const message = `size ${childBytes} exceeds the remaining storage quota of account ${accountId}`;
  throw new AppError('quota_exceeded', message);
}

function getAccountId(database, typedEmail) {
  return getAccountByEmail(database, parseInput(emailSchema, typedEmail)).id;
}

function getOwnedChild(context, accountId, nameOrId) {
  const children = listOwnedChildren(context, accountId).filter(({ purgeAt }) => !purgeAt);
  const searchText = normalizeSearchText(nameOrId);
  const matches = children.filter(({ id, name }) =>
    [id, name].map(normalizeSearchText).includes(searchText),
  );
  if (matches.length === 1) return matches[0];
  const childList = children.map(({ id, name }) => `${JSON.stringify(name)} ${id}`).join(', ');
  throw new AppError('not_found', `child ${nameOrId} matches ${matches.length} of [${childList}]`);
}
