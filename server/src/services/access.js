import { AppError } from '@minnebo/domain/errors.js';
import { assertAllowed, getRoleAction, isAllowed } from '@minnebo/domain/permissions.js';
import { findChild, listChildrenOfAccount } from '../repositories/children.js';
import { listReferencingRecords } from '../repositories/media/mediaReferences.js';
import { findMediaRow } from '../repositories/media/mediaRows.js';
import { findMembership, findRoleAndStatus } from '../repositories/memberships.js';
import {
  getPrivatePartition,
  getSharedPartition,
  hasPartition,
} from '../repositories/sync/partitions.js';

// Every access decision of the server. A granted access is
// `{ accountId, partition, role, isPrimary }`. A write is authorized inside its transaction, so it
// cannot commit after a concurrent removal.

const FULL_ACCESS = { role: 'owner', isPrimary: true };
const NO_ACCESS = { role: null, isPrimary: false };

/** Throws if the account was deleted after its token was checked. */
export function authorizePrivateScope(database, accountId) {
  const partition = getPrivatePartition(accountId);
  if (!hasPartition(database, partition)) {
    throw new AppError('unauthenticated', `account ${accountId} was deleted`);
  }
  return { accountId, partition, ...FULL_ACCESS };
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
  const { role, isPrimary } = membership;
  return { accountId, partition: getSharedPartition(childId), role, isPrimary };
}

/** Only a member who may write a record can supply a file that the record lacks. */
export function authorizeUpload(database, accountId, { childId, remoteKey }) {
  const access = authorizeAction(database, accountId, childId, 'child.contribute');
  if (findMediaRow(database, access.partition, remoteKey)?.isComplete) return access;
  for (const record of listReferencingRecords(database, access.partition, remoteKey)) {
    authorizeRecordWrite(database, access, record);
  }
  return access;
}

/** Authorizes a push that starts by creating the child. The caller owns an unused `childId`. */
export function authorizeChildCreation(database, accountId, childId) {
  const child = findChild(database, childId);
  if (!child) return { accountId, partition: getSharedPartition(childId), ...FULL_ACCESS };
  const isDeleted = child.ownerId === null || child.deletedAt !== null;
  if (isDeleted || !findRoleAndStatus(database, accountId, childId)) {
    throw new AppError('child_id_conflict', `childId ${childId} is already in use`);
  }
  return authorizeAction(database, accountId, childId, 'child.contribute');
}

/** A deleted child has no active member, so its `ownerId` decides. */
export function authorizeChildUndeletion(database, accountId, childId) {
  if (findChild(database, childId)?.ownerId === accountId) return;
  throw new AppError('not_found', `child ${childId} was not found`);
}

/** Returns the caller's access to `partition`, in which `role` is null if there is none. */
export function getAccess(database, accountId, partition) {
  if (partition.scope === 'private') {
    return { accountId, partition, ...(partition.id === accountId ? FULL_ACCESS : NO_ACCESS) };
  }
  const { status, role, isPrimary } = findRoleAndStatus(database, accountId, partition.id) ?? {};
  return { accountId, partition, ...(status === 'active' ? { role, isPrimary } : NO_ACCESS) };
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

/** Authorizes bringing a record into the partition, from another one or as a new record. */
export function authorizeRecordAddition({ accountId, partition, role }, { type, authorId }) {
  if (partition.scope === 'private') return;
  assertAllowed(`${type}.write`, { role, isAuthor: authorId === accountId });
}

/** Authorizes changing a record that the partition holds. */
export function authorizeRecordWrite(database, access, record) {
  if (access.partition.scope === 'private') return;
  assertAllowed(`${record.type}.write`, getActor(database, access, record));
}

/** `verb` is `write` or `delete`. Holding an attachment in one's private scope grants neither. */
export function authorizeAttachment(database, accountId, childId, { type, authorId }, verb) {
  const { role } = getAccess(database, accountId, getSharedPartition(childId));
  assertAllowed(`${type}.${verb}`, { role, isAuthor: authorId === accountId });
}

/** An attachment keeps its author, so only the primary owner can upload another member's. */
export function authorizeAttachmentAddition(database, accountId, childId, record) {
  if (isAllowed('child.own', getAccess(database, accountId, getSharedPartition(childId)))) return;
  authorizeAttachment(database, accountId, childId, record, 'write');
}

/**
 * Throws `still_shared` to a current or former member who may not hide `record`. The primary owner
 * can hide records of a deleted child, which undeleting the child would otherwise share again.
 */
export function authorizeRecordHiding(database, accountId, partition, record) {
  const access =
    findChild(database, partition.id).ownerId === accountId
      ? { accountId, partition, ...FULL_ACCESS }
      : getAccess(database, accountId, partition);
  const { type, id } = record;
  const actor = getActor(database, access, record);
  if (!isAllowed(`${type}.write`, actor) && findRoleAndStatus(database, accountId, partition.id)) {
    throw new AppError('still_shared', `role ${actor.role} cannot hide ${type} ${id}`);
  }
  assertAllowed(`${type}.write`, actor);
}

/** Only the primary owner can set `authorId`, to upload members' records that the server lacks. */
export function resolveAuthorId(access, requestedAuthorId) {
  return requestedAuthorId && isAllowed('child.own', access) ? requestedAuthorId : access.accountId;
}

/** Returns the membership, which can be an invite, if the caller may perform `getAction(membership)`. */
export function authorizeMembership(database, accountId, membershipId, getAction) {
  const membership = findMembership(database, membershipId);
  // A non-member learns neither that the membership exists nor its childId.
  if (!membership || !findRoleAndStatus(database, accountId, membership.childId)) {
    throw new AppError('not_found', `membership ${membershipId} was not found`);
  }
  authorizeAction(database, accountId, membership.childId, getAction(membership));
  return membership;
}

/** Returns the membership. With `isSelfAllowed`, a member can act on their own. */
export function authorizeMembershipChange(database, accountId, membershipId, { isSelfAllowed }) {
  const membership = authorizeMembership(database, accountId, membershipId, (member) =>
    isSelfAllowed && member.accountId === accountId ? 'child.leave' : getRoleAction(member.role),
  );
  if (membership.isPrimary) {
    throw new AppError('forbidden', `membership ${membershipId} is the primary owner's`);
  }
  return membership;
}

function getActor(database, { accountId, partition, role, isPrimary }, { authorId }) {
  const isAuthor = authorId === accountId;
  const authorRole = isAuthor ? role : getAccess(database, authorId, partition).role;
  return { role, isPrimary, isAuthor, isAuthorOwner: authorRole === 'owner' };
}
