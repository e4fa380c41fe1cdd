import { AppError } from '@minnebo/domain/errors.js';
import { selectChildren } from '../../database/children.js';
import { isChildActionAllowed } from '../common/access.js';
import { refreshMembers } from '../sync/pull/members.js';
import { shareChild } from './invites.js';
import { getFamily } from './members.js';

/** Returns the stored members of the user's other children that `childId` lacks, each person once. */
export async function listSiblingMembers(context, childId) {
  const membersByUserId = new Map();
  for (const sibling of await listSharedSiblings(context, childId)) {
    const { members } = await getFamily(context, sibling.id);
    for (const member of members) membersByUserId.set(member.userId, member);
  }
  for (const { userId } of (await getFamily(context, childId)).members) {
    membersByUserId.delete(userId);
  }
  return [...membersByUserId.values()].filter((member) => !member.isCurrentUser);
}

export async function refreshSiblingMembers(context, childId) {
  for (const { id } of await listSharedSiblings(context, childId)) {
    await refreshMembers(context, id);
  }
}

/** `fields` is `{ childId, membershipIds, earlierVisibility }`. */
export async function addSiblingMembers(context, fields, task) {
  const { childId, membershipIds } = fields;
  if (membershipIds.length === 0) {
    throw new AppError('members_required', 'membershipIds is empty', { field: 'membershipIds' });
  }
  // As the first request, this fails before any memory changes if the server is unreachable.
  await refreshSiblingMembers(context, childId);
  await shareChild(context, { path: '/members', body: fields }, task);
  await refreshMembers(context, childId);
}

async function listSharedSiblings({ database }, childId) {
  return (await selectChildren(database)).filter(
    (child) =>
      child.id !== childId && child.sharedCloud && isChildActionAllowed(child, 'member.manage'),
  );
}
