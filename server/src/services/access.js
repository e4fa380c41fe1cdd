import { AppError } from '@minnebo/domain/errors.js';
import { canAddMemory, canManageChild, canWriteRecord } from '@minnebo/domain/permissions.js';
import { findChild } from '../repositories/children.js';
import { findMembership, findRoleAndStatus } from '../repositories/memberships.js';
import {
  getPrivatePartition,
  getSharedPartition,
  hasPartition,
} from '../repositories/partitions.js';

// Every access decision of the server. A granted access is `{ accountId, partition, role }`.
// A write is authorized inside its transaction, so a concurrent removal cannot be overtaken.

/** Fails if the account was deleted after its token was checked. */
export function authorizePrivateScope(database, accountId) {
  const partition = getPrivatePartition(accountId);
  if (!hasPartition(database, partition)) {
    throw new AppError('unauthenticated', `account ${accountId} was deleted`);
  }
  return { accountId, partition, role: 'owner' };
}

/** Authorizes reading the child's partition or, without `childId`, the caller's private one. */
export function authorizeRead(database, accountId, childId) {
  if (!childId) return authorizePrivateScope(database, accountId);
  const membership = findRoleAndStatus(database, accountId, childId);
  if (!membership) throw new AppError('not_found', `child ${childId} was not found`);
  if (membership.status !== 'active') {
    throw new AppError('access_removed', `access to child ${childId} was removed`);
  }
  return { accountId, partition: getSharedPartition(childId), role: membership.role };
}

export function authorizeWrite(database, accountId, childId) {
  const access = authorizeRead(database, accountId, childId);
  assertPermitted(canAddMemory(access.role), access.role, `write to child ${childId}`);
  return access;
}

export function authorizeOwner(database, accountId, childId) {
  const access = authorizeRead(database, accountId, childId);
  assertPermitted(canManageChild(access.role), access.role, `manage child ${childId}`);
  return access;
}

/** Authorizes a push that starts by creating the child. An unused `childId` goes to the caller. */
export function authorizeChildCreation(database, accountId, childId) {
  const child = findChild(database, childId);
  if (!child) return { accountId, partition: getSharedPartition(childId), role: 'owner' };
  if (child.ownerId === null || !findRoleAndStatus(database, accountId, childId)) {
    throw new AppError('child_id_conflict', `childId ${childId} is already in use`);
  }
  return authorizeWrite(database, accountId, childId);
}

/** Returns the caller's access to `partition`, or null. */
export function findAccess(database, accountId, partition) {
  if (partition.scope === 'private') {
    return partition.id === accountId ? { accountId, partition, role: 'owner' } : null;
  }
  const membership = findRoleAndStatus(database, accountId, partition.id);
  return membership?.status === 'active' ? { accountId, partition, role: membership.role } : null;
}

/** Returns the caller's access to the partition from which a move takes its record. */
export function authorizeMoveSource(database, { accountId, partition }, childId) {
  const sourcePartition =
    partition.scope === 'shared' ? getPrivatePartition(accountId) : getSharedPartition(childId);
  const access = findAccess(database, accountId, sourcePartition);
  if (!access) throw new AppError('forbidden', `caller is not a member of child ${childId}`);
  return access;
}

export function authorizeRecordWrite({ accountId, role }, { type, id, authorId }) {
  const isPermitted = canWriteRecord({ role, type, isAuthor: authorId === accountId });
  assertPermitted(isPermitted, role, `write ${type} ${id}`);
}

/** Only an owner names another author, which uploading a journal after a restore needs. */
export function resolveAuthorId({ accountId, role }, requestedAuthorId) {
  return canManageChild(role) && requestedAuthorId ? requestedAuthorId : accountId;
}

/** Returns the membership. With `isSelfAllowed`, a member can act on their own. */
export function authorizeMembershipChange(database, accountId, membershipId, { isSelfAllowed }) {
  const membership = findMembership(database, membershipId);
  // A non-member learns neither that the membership exists nor its childId.
  if (!membership || !findRoleAndStatus(database, accountId, membership.childId)) {
    throw new AppError('not_found', `membership ${membershipId} was not found`);
  }
  const { role } = authorizeRead(database, accountId, membership.childId);
  const isSelf = isSelfAllowed && membership.accountId === accountId;
  assertPermitted(canManageChild(role) || isSelf, role, `change membership ${membershipId}`);
  assertPermitted(membership.role !== 'owner', role, "change the owner's membership");
  return membership;
}

function assertPermitted(isPermitted, role, action) {
  if (!isPermitted) throw new AppError('forbidden', `role ${role} cannot ${action}`);
}
