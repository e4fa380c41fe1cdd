import { AppError } from '@minnebo/domain/errors.js';
import { assertAllowed, isAllowed } from '@minnebo/domain/permissions.js';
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

/** True for every record of the user's own child, and for what the user wrote in another journal. */
export function isOwnRecord(child, row, userId) {
  return isAllowed('child.own', child) || isAuthoredBy(row, userId);
}

/** A removed member has no role. */
export function getActiveRole(child) {
  return child.accessStatus === 'active' ? child.role : null;
}

/** Returns the user as the actor of a permission on `row`, which belongs to `child`. */
export function getActor(child, row, userId) {
  return { role: getActiveRole(child), isAuthor: isAuthoredBy(row, userId) };
}

export function isChildActionAllowed(child, action) {
  return isAllowed(action, { role: getActiveRole(child) });
}

export async function getChild({ database }, childId) {
  const child = await selectById(database, childTable, childId);
  if (!child) throw new AppError('not_found', `childId ${childId} does not exist`);
  return child;
}

/** Returns the child if the user's role allows `action`. */
export async function authorizeChild(context, childId, action) {
  const child = await getChild(context, childId);
  assertAllowed(action, { role: getActiveRole(child) });
  return child;
}

export async function isMemoryEditable(context, memory) {
  const child = await getChild(context, memory.childId);
  return isAllowed('memory.write', getActor(child, memory, await getUserId(context)));
}

export async function assertMemoryEditable(context, memory) {
  if (await isMemoryEditable(context, memory)) return;
  throw new AppError('forbidden', `memoryId ${memory.id} is not editable with the user's role`);
}
