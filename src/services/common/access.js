import { AppError } from '@minnebo/domain/errors.js';
import { assertAllowed, isAllowed } from '@minnebo/domain/permissions.js';
import { getRecordScope } from '@minnebo/domain/records/index.js';
import { childTable } from '../../database/children.js';
import { selectById } from '../../database/common/table.js';
import { getSetting } from '../settings.js';

/** The `authorId` of records saved before the first sync, which replaces it. */
export const LOCAL_AUTHOR_ID = 'local';

/** The membership of a child that the user has created, and that the server does not have yet. */
export async function getCreatorFields(context) {
  return {
    authorId: await getUserId(context),
    role: 'owner',
    accessStatus: 'active',
    isPrimary: true,
    ownerId: await getSetting(context, 'journalAccountId'),
    owners: null,
    ownerPlan: 'free',
    sharedCloud: false,
    syncedAccountId: null,
  };
}

/** `journalAccountId` is the account that last synced this journal. It outlives a sign-out. */
export async function getUserId(context) {
  return (await getSetting(context, 'journalAccountId')) ?? LOCAL_AUTHOR_ID;
}

export function isAuthoredBy({ authorId }, userId) {
  return authorId === userId || authorId === LOCAL_AUTHOR_ID;
}

/** True for what the user wrote, and for everything in their private scope. */
export function isOwnRecord(type, row, userId) {
  return isAuthoredBy(row, userId) || getRecordScope(type, row) === 'private';
}

/** Returns the `accountId` with which the user derives the IDs of the child's records. */
export async function getDerivationAccountId(context, child) {
  const userId = await getUserId(context);
  if (isAuthoredBy(child, userId)) return null;
  // After restoreBackup and before sign-in, only syncedAccountId identifies the account.
  return userId === LOCAL_AUTHOR_ID ? child.syncedAccountId : userId;
}

/** A removed member has no role. */
export function getActiveRole(child) {
  return child.accessStatus === 'active' ? child.role : null;
}

/** Decides the action `<type>.write` on `row`, which belongs to `child`. */
export function isRecordWritable(child, { type, row }, userId) {
  const isByOwner = Boolean(child.owners?.some((owner) => owner.userId === row.authorId));
  return isAllowed(`${type}.write`, {
    ...getActor(child),
    isAuthor: isAuthoredBy(row, userId),
    isAuthorOwner: isByOwner && getRecordScope(type, row) === 'shared',
  });
}

export function isChildActionAllowed(child, action) {
  return isAllowed(action, getActor(child));
}

export async function getChild({ database }, childId) {
  const child = await selectById(database, childTable, childId);
  if (!child) throw new AppError('not_found', `childId ${childId} does not exist`);
  return child;
}

/** Returns the child if the user's role allows `action`. */
export async function authorizeChild(context, childId, action) {
  const child = await getChild(context, childId);
  assertAllowed(action, getActor(child));
  return child;
}

export async function isMemoryEditable(context, memory) {
  const child = await getChild(context, memory.childId);
  return isRecordWritable(child, { type: 'memory', row: memory }, await getUserId(context));
}

export async function assertMemoryEditable(context, memory) {
  if (await isMemoryEditable(context, memory)) return;
  throw new AppError('forbidden', `memoryId ${memory.id} is not editable with the user's role`);
}

function getActor(child) {
  return { role: getActiveRole(child), isPrimary: child.isPrimary };
}
