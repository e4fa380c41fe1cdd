import { AppError } from '@minnebo/domain/errors.js';
import { canAddMemory, canEditMemory, canManageChild } from '@minnebo/domain/permissions.js';
import { childTable } from '../database/children.js';
import { selectById } from '../database/table.js';
import { getSetting } from './settings.js';

/** The `authorId` of memories saved before the first sync, which replaces it. */
export const LOCAL_AUTHOR_ID = 'local';

/** `journalAccountId` is the account that last synced this journal. It outlives a sign-out. */
export async function getUserId(context) {
  return (await getSetting(context, 'journalAccountId')) ?? LOCAL_AUTHOR_ID;
}

export function isAuthoredBy(memory, userId) {
  return memory.authorId === userId || memory.authorId === LOCAL_AUTHOR_ID;
}

/** A removed member has no role. */
export function getActiveRole(child) {
  return child.accessStatus === 'active' ? child.role : null;
}

export async function getChild({ database }, childId) {
  const child = await selectById(database, childTable, childId);
  if (!child) throw new AppError('not_found', `childId ${childId} does not exist`);
  return child;
}

/** Returns the child if the user owns it. */
export function getManagedChild(context, childId) {
  return getPermittedChild(context, childId, canManageChild);
}

/** Returns the child if the user may add memories to it. */
export function getWritableChild(context, childId) {
  return getPermittedChild(context, childId, canAddMemory);
}

export async function isMemoryEditable(context, memory) {
  const child = await getChild(context, memory.childId);
  const isAuthor = isAuthoredBy(memory, await getUserId(context));
  return canEditMemory({ role: getActiveRole(child), isAuthor });
}

export async function assertMemoryEditable(context, memory) {
  if (await isMemoryEditable(context, memory)) return;
  throw new AppError('forbidden', `memoryId ${memory.id} is not editable with the user's role`);
}

async function getPermittedChild(context, childId, isPermitted) {
  const child = await getChild(context, childId);
  const role = getActiveRole(child);
  if (isPermitted(role)) return child;
  throw new AppError('forbidden', `role ${role} lacks the permission for childId ${childId}`);
}
