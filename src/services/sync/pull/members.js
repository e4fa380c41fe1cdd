import { isAllowed } from '@minnebo/domain/permissions.js';
import { childTable } from '../../../database/children.js';
import { selectById } from '../../../database/common/table.js';
import { MEMBER_FIELDS, memberTable, selectMembers } from '../../../database/family/members.js';
import { indexById, listIds } from '../../../utils/collections.js';
import { sendApiRequest } from '../../common/api.js';

export async function refreshMembers(context, childId, signal) {
  const request = { path: '/members', query: { childId }, signal };
  const { members } = await sendApiRequest(context, request);
  await storeMembers(context, childId, members);
}

/** Writes only the members that differ, because each write invalidates the memory queries. */
export async function storeMembers(context, childId, remoteMembers) {
  const members = remoteMembers.map((member) => ({ ...member, childId }));
  await context.database.runTransaction(async (transaction) => {
    // Access can have ended while the response was in transit.
    const child = await selectById(transaction, childTable, childId);
    if (child?.accessStatus !== 'active') return;

    const storedMembers = await selectMembers(transaction, childId);
    const storedById = indexById(storedMembers);
    const membersById = indexById(members);
    const userIds = members.map((member) => member.userId);
    const obsoleteMembers = storedMembers.filter(
      (member) =>
        !membersById.has(member.id) &&
        (!isRestoredAuthor(child, member) || userIds.includes(member.userId)),
    );
    const changedMembers = members.filter((member) => hasChanged(member, storedById));
    await memberTable.deleteRows(transaction, listIds(obsoleteMembers));
    await memberTable.upsertRows(transaction, changedMembers);
  });
}

/** An owner gets every member's `email`, so a member without one was restored from an export. */
function isRestoredAuthor(child, { userId, email }) {
  return isAllowed('member.manage', child) && userId !== null && email === null;
}

function hasChanged(member, storedById) {
  const storedMember = storedById.get(member.id);
  return MEMBER_FIELDS.some((field) => (member[field] ?? null) !== storedMember?.[field]);
}
