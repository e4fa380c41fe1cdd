import { AppError } from '@minnebo/domain/errors.js';
import { updateChild } from '../../database/children.js';
import { selectById } from '../../database/common/table.js';
import { memberTable, selectMembers } from '../../database/family/members.js';
import { authorizeChild, getChild, getUserId } from '../common/access.js';
import { sendApiRequest } from '../common/api.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';

/** Returns the stored `{ members, invites }`, without removed members and expired invites. */
export async function getFamily(context, childId) {
  const members = await selectMembers(context.database, childId);
  const userId = await getUserId(context);
  const now = getTimestamp(context);
  return {
    members: members
      .filter(({ status }) => status === 'active')
      .map((member) => ({ ...member, isCurrentUser: member.userId === userId })),
    invites: members.filter(({ status, expiresAt }) => status === 'invited' && expiresAt > now),
  };
}

/** `member` can be a pending invite. */
export async function changeMemberRole(context, { member, role }) {
  await authorizeChild(context, member.childId, 'member.manage');
  const request = { method: 'PATCH', path: `/members/${member.id}`, body: { role } };
  await updateStoredMember(context, member.id, await sendApiRequest(context, request));
}

/** Makes `member`, who is an owner, the primary owner. The user stays an owner. */
export async function transferChild(context, { id: membershipId, childId, userId }) {
  await authorizeChild(context, childId, 'child.transfer');
  await requestTransfer(context, childId, membershipId);
  await runInTransaction(context, async (transactionContext) => {
    const child = await getChild(transactionContext, childId);
    await updateChild(transactionContext.database, child, { ownerId: userId, isPrimary: false });
  });
}

/** Removes a member or cancels an invite. The stored member stays, as an author name. */
export async function removeMember(context, member) {
  await authorizeChild(context, member.childId, 'member.manage');
  await sendApiRequest(context, { method: 'DELETE', path: `/members/${member.id}` });
  await updateStoredMember(context, member.id, { status: 'removed' });
}

async function requestTransfer(context, childId, membershipId) {
  try {
    const path = `/children/${childId}/transfer`;
    await sendApiRequest(context, { method: 'POST', path, body: { membershipId } });
  } catch (error) {
    if (!['quota_exceeded', 'child_limit_exceeded'].includes(error.code)) throw error;
    throw new AppError('quota_exceeded', error.message, { reason: 'transfer' });
  }
}

function updateStoredMember({ database }, id, fields) {
  return database.runTransaction(async (transaction) => {
    const member = await selectById(transaction, memberTable, id);
    if (member) await memberTable.upsertRows(transaction, [{ ...member, ...fields }]);
  });
}
