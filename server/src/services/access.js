import { AppError } from '@minnebo/domain/errors.js';
import { assertAllowed, isAllowed } from '@minnebo/domain/permissions.js';
import { findChild, listChildrenOfAccount } from '../repositories/children.js';
import { listReferencingRecords } from '../repositories/mediaReferences.js';
import { findMediaRow } from '../repositories/mediaRows.js';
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

/** Authorizes `action` on the child's partition or, without `childId`, the caller's private one. */
export function authorizeAction(database, accountId, childId, action) {
  if (!childId) return authorizePrivateScope(database, accountId);
  const membership = findRoleAndStatus(database, accountId, childId);
  if (!membership) throw new AppError('not_found', `child ${childId} was not found`);
  if (membership.status !== 'active') {
    throw new AppError('access_removed', `access to child ${childId} was removed`);
  }
  assertAllowed(action, membership);
  return { accountId, partition: getSharedPartition(childId), role: membership.role };
}

/** Only a member who may write a record can supply a file that the record lacks. */
export function authorizeUpload(database, accountId, { childId, remoteKey }) {
  const access = authorizeAction(database, accountId, childId, 'child.contribute');
  if (findMediaRow(database, access.partition, remoteKey)?.isComplete) return access;
  for (const record of listReferencingRecords(database, access.partition, remoteKey)) {
    authorizeRecordWrite(access, record);
  }
  return access;
}

/** Authorizes a push that starts by creating the child. An unused `childId` goes to the caller. */
export function authorizeChildCreation(database, accountId, childId) {
  const child = findChild(database, childId);
  if (!child) return { accountId, partition: getSharedPartition(childId), role: 'owner' };
  const isDeleted = child.ownerId === null || child.deletedAt !== null;
  if (isDeleted || !findRoleAndStatus(database, accountId, childId)) {
    throw new AppError('child_id_conflict', `childId ${childId} is already in use`);
  }
  return authorizeAction(database, accountId, childId, 'child.contribute');
}

/** A deleted child has no active member, so its `ownerId` decides. */
export function authorizeChildRestore(database, accountId, childId) {
  if (findChild(database, childId)?.ownerId === accountId) return;
  throw new AppError('not_found', `child ${childId} was not found`);
}

/** Returns the caller's access to `partition`, in which `role` is null if there is none. */
export function getAccess(database, accountId, partition) {
  if (partition.scope === 'private') {
    return { accountId, partition, role: partition.id === accountId ? 'owner' : null };
  }
  const membership = findRoleAndStatus(database, accountId, partition.id);
  return { accountId, partition, role: membership?.status === 'active' ? membership.role : null };
}

export function listReadablePartitions(database, accountId) {
  const children = listChildrenOfAccount(database, accountId);
  return [
    getPrivatePartition(accountId),
    ...children.filter(({ status }) => status === 'active').map(({ id }) => getSharedPartition(id)),
  ];
}

/** Returns the caller's access to the partition from which a move takes its record. */
export function authorizeMoveSource(database, { accountId, partition }, childId) {
  const sourcePartition =
    partition.scope === 'shared' ? getPrivatePartition(accountId) : getSharedPartition(childId);
  const access = getAccess(database, accountId, sourcePartition);
  assertAllowed('child.read', access);
  return access;
}

export function authorizeRecordWrite({ accountId, partition, role }, { type, authorId }) {
  if (partition.scope === 'private') return;
  assertAllowed(`${type}.write`, { role, isAuthor: authorId === accountId });
}

/**
 * An author who has lost the right to hide a record learns that the family still has it. The owner
 * keeps that right in a deleted child, whose restore would otherwise bring the record back as shared.
 */
export function authorizeRecordHiding(database, accountId, partition, record) {
  const isOwner = findChild(database, partition.id).ownerId === accountId;
  const role = isOwner ? 'owner' : getAccess(database, accountId, partition).role;
  const isAuthor = record.authorId === accountId;
  if (isAuthor && !isAllowed(`${record.type}.write`, { role, isAuthor })) {
    throw new AppError('still_shared', `role ${role} cannot hide ${record.type} ${record.id}`);
  }
  authorizeRecordWrite({ accountId, partition, role }, record);
}

/** Only an owner names another author, which uploading a journal after a restore needs. */
export function resolveAuthorId(access, requestedAuthorId) {
  return requestedAuthorId && isAllowed('child.own', access) ? requestedAuthorId : access.accountId;
}

/** Returns the membership. With `isSelfAllowed`, a member can act on their own. */
export function authorizeMembershipChange(database, accountId, membershipId, { isSelfAllowed }) {
  const membership = findMembership(database, membershipId);
  // A non-member learns neither that the membership exists nor its childId.
  if (!membership || !findRoleAndStatus(database, accountId, membership.childId)) {
    throw new AppError('not_found', `membership ${membershipId} was not found`);
  }
  const isSelf = isSelfAllowed && membership.accountId === accountId;
  authorizeAction(database, accountId, membership.childId, isSelf ? 'child.read' : 'member.manage');
  if (membership.role === 'owner') {
    throw new AppError('forbidden', `membership ${membershipId} is the owner's`);
  }
  return membership;
}
